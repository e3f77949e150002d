import { CLASSIC, createGrid } from '../../test/boards';
import { getRuleSet } from '../rules/ruleSets';
import { EMPTY_GRID } from './grid';
import { getUnseenTiles } from './unseenTiles';

function getCounts(grid, rack) {
  const { tiles } = getUnseenTiles(grid, rack, CLASSIC);
  return Object.fromEntries(tiles.map(({ tile, count }) => [tile, count]));
}

test('totals the whole tile set before a game', () => {
  expect(getUnseenTiles(EMPTY_GRID, [], CLASSIC)).toMatchObject({
    tileCount: 100,
    bagCount: 93,
    vowelCount: 42,
    consonantCount: 56,
    blankCount: 2,
  });
});

test('subtracts the tiles on the board and the rack', () => {
  expect(getCounts(createGrid('8H ZOO'), ['O', '#'])).toMatchObject({ Z: 0, O: 5, '#': 1 });
});

test('counts a blank on the board as a blank, whatever its letter', () => {
  expect(getCounts(createGrid('8H z?O'), [])).toMatchObject({ Z: 1, '#': 0 });
});

test('gives no negative count for an excess tile', () => {
  expect(getCounts(createGrid('8H JAZZ'), [])).toMatchObject({ Z: 0 });
});

test('lists the Spanish tiles alphabetically, without K and W', () => {
  const { tiles } = getUnseenTiles(EMPTY_GRID, [], getRuleSet('classic', 'es'));

  expect(tiles.map(({ tile }) => tile).join(' ')).toBe(
    'A B C CH D E F G H I J L LL M N Ñ O P Q R RR S T U V X Y Z #',
  );
});
