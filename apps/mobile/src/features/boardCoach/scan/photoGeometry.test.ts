import { locateSquare } from './photoGeometry';

test('locates the first square of a board that is turned a quarter clockwise', () => {
  const corners = [
    { x: 150, y: 0 },
    { x: 150, y: 150 },
    { x: 0, y: 150 },
    { x: 0, y: 0 },
  ];

  expect(locateSquare(corners, { row: 0, col: 0 })).toEqual({
    center: { x: expect.closeTo(145), y: expect.closeTo(5) },
    width: expect.closeTo(10),
    angle: expect.closeTo(Math.PI / 2),
  });
});

test('locates the center square where the diagonals of a foreshortened board cross', () => {
  const corners = [
    { x: 100, y: 0 },
    { x: 200, y: 0 },
    { x: 300, y: 200 },
    { x: 0, y: 200 },
  ];

  expect(locateSquare(corners, { row: 7, col: 7 }).center).toEqual({
    x: expect.closeTo(150),
    y: expect.closeTo(50),
  });
});
