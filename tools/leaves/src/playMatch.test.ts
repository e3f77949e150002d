import { createLexicon } from '@word-finder/engine/lexicon';
import { getRuleSet } from '@word-finder/engine/rules';
import { chooseTopScoreMove } from '@word-finder/engine/self-play';
import { playMatch } from './playMatch';

test('alternates the starting player', () => {
  // With these 14 tiles, the starting player goes out on the first turn.
  const ruleSet = { ...getRuleSet('classic', 'en'), tileCounts: { A: 14 }, blankCount: 0 };
  const rules = { ruleSet, lexicon: createLexicon(['AAAAAAA']) };

  expect(playMatch(chooseTopScoreMove, chooseTopScoreMove, rules, 4)).toEqual({
    winCount: 2,
    drawCount: 0,
    meanSpread: 0,
  });
});
