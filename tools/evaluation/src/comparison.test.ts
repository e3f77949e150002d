import { compareOutputs } from './comparison';

test('passes when every output matches', () => {
  expect(compareOutputs([{ scores: [2, 1] }], [{ scores: [2, 1] }])).toEqual({
    outputs: [{ scores: [2, 1] }],
    summary: { Cases: 1, Matches: 1 },
    hasFailures: false,
  });
});

test('fails with the numbers of the cases that differ', () => {
  expect(compareOutputs([{ score: 1 }, { score: 2 }], [{ score: 1 }, { score: 3 }])).toMatchObject({
    summary: { Cases: 2, Matches: 1, 'Failed cases': '2' },
    hasFailures: true,
  });
});
