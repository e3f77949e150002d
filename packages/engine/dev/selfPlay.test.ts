import { getUnseenTiles } from '../src/board/unseenTiles';
import { createLexicon } from '../src/lexicon/buildLexicon';
import { CLASSIC } from '../test/boards';
import { chooseTopScoreMove, playGame } from './selfPlay';

const PLAYERS = [chooseTopScoreMove, chooseTopScoreMove];

function createRules(tileCounts, words) {
  return { ruleSet: { ...CLASSIC, tileCounts, blankCount: 0 }, lexicon: createLexicon(words) };
}

const RULES = createRules({ A: 8, T: 8, E: 8, Q: 12 }, ['AT', 'ATE', 'EAT', 'TEA', 'TEAT']);

function listRacks(seed) {
  return playGame(PLAYERS, RULES, seed).turns.map(({ position }) => position.rack.join(''));
}

test('the seed determines the game', () => {
  expect(listRacks(1)).toEqual(listRacks(1));
  expect(listRacks(1)).not.toEqual(listRacks(2));
});

test.each([1, 2, 3])('conserves the tiles through plays and exchanges with seed %i', (seed) => {
  for (const { position, bagCount } of playGame(PLAYERS, RULES, seed).turns) {
    expect(bagCount).toBe(getUnseenTiles(position.grid, position.rack, RULES.ruleSet).bagCount);
  }
});

test('ends after six turns without a play', () => {
  expect(playGame(PLAYERS, createRules({ Q: 30 }, ['AT']), 1).turns).toHaveLength(6);
});

test('going out gains twice the value of the unplayed tiles', () => {
  const { turns, spread } = playGame(PLAYERS, createRules({ A: 14 }, ['AAAAAAA']), 1);

  expect(spread).toBe(turns[0].move.score + 2 * 7);
});
