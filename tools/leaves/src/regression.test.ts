import { fitModel } from './regression';

test('recovers the weights of an exact linear relation', () => {
  const samples = [
    { features: ['x'], target: 3 },
    { features: ['x', 'y'], target: 1 },
    { features: ['x', 'x', 'y'], target: 4 },
  ];

  const getWeight = fitModel(samples, () => 1e-6);

  expect(['x', 'y'].map(getWeight)).toEqual([expect.closeTo(3), expect.closeTo(-2)]);
});

test('a penalty equal to the sample count halves a weight', () => {
  const getWeight = fitModel(Array(4).fill({ features: ['x'], target: 10 }), () => 4);

  expect(getWeight('x')).toBeCloseTo(5);
});

test('a feature without samples has the weight 0', () => {
  expect(fitModel([{ features: ['x'], target: 3 }], () => 1)('y')).toBe(0);
});
