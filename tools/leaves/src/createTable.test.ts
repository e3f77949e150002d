import { getRuleSet } from '@word-finder/engine/rules';
import { evaluateLeaves } from '@word-finder/engine/self-play';
import { createTable } from './createTable';
import { getRackFeatures } from './features';

const RULE_SET = { ...getRuleSet('classic', 'en'), tileCounts: { A: 1, B: 1 }, blankCount: 1 };
const WEIGHTS = {
  'tile #': 3000,
  'tile A': 200,
  'pair A A': -500,
  'pair # B': 400,
  'vowels 3': 900,
  'opening tripleWord 1': 2,
  'opening tripleWord 2': -1,
};

function getWeight(featureName) {
  return WEIGHTS[featureName] ?? 0;
}

/** Averages the prediction of the model over every way to fill `leave` with equally likely tiles. */
function getMeanPrediction(leave) {
  return leave.length === 7
    ? getRackFeatures(leave, 'en').reduce((sum, name) => sum + getWeight(name), 0)
    : [...'AB#'].reduce((sum, tile) => sum + getMeanPrediction([...leave, tile]) / 3, 0);
}

test.each(['#', 'AA', 'AB#', 'AAABB#'])(
  'the value of %s is its mean prediction minus that of a random rack',
  (leave) => {
    const value = evaluateLeaves([...leave], createTable(RULE_SET, getWeight), 'en').at(-1);

    expect(value).toBeCloseTo(getMeanPrediction([...leave]) - getMeanPrediction([]), 0);
  },
);

test('clamps the opening penalties at 0', () => {
  expect(createTable(RULE_SET, getWeight).openingPenalties.tripleWord).toEqual([
    0, 2, 0, 0, 0, 0, 0,
  ]);
});
