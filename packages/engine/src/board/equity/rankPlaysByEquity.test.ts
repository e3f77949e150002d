import { CLASSIC, createGrid, createPosition, formatWord } from '../../../test/boards';
import { findTopPlays } from '../topPlays';
import { rankPlaysByEquity } from './rankPlaysByEquity';

const PLAIN_RULES = { ...CLASSIC, layout: Array(15).fill('.'.repeat(15)) };

/** Returns a position on `8H CAT` in which only `unseenTiles` are in the bag and with the opponent. */
function createLatePosition({ rack, unseenTiles, words }) {
  const tileCounts = {};
  for (const tile of `CAT${rack}${unseenTiles}`) {
    tileCounts[tile] = (tileCounts[tile] ?? 0) + 1;
  }
  const ruleSet = { ...PLAIN_RULES, tileCounts, blankCount: 0 };
  return createPosition({ grid: createGrid('8H CAT'), rack, words, ruleSet });
}

function findSmartestPlay(options) {
  return rankPlaysByEquity(createPosition({ ruleSet: PLAIN_RULES, ...options })).plays[0];
}

describe('the leave', () => {
  test('gives up points to keep the blank and an S', () => {
    expect(findSmartestPlay({ rack: 'CHATS#E', words: ['CHAT', 'CHARTS'] })).toMatchObject({
      word: 'CHAT',
      scoreDeficit: 1,
      reasons: [{ code: 'keepsTiles', tiles: ['#', 'S'] }],
    });
  });

  test('gives up points to play off a Q', () => {
    expect(findSmartestPlay({ rack: 'QIHAMPE', words: ['QI', 'AMPHI'] })).toMatchObject({
      word: 'QI',
      scoreDeficit: 1,
      reasons: [{ code: 'playsOffTiles', tiles: ['Q'] }],
    });
  });

  test('gives up points to balance vowels and consonants', () => {
    expect(findSmartestPlay({ rack: 'AEIOTRN', words: ['TORN', 'ION'] })).toMatchObject({
      word: 'ION',
      reasons: [{ code: 'balancedLeave' }],
    });
  });

  test('names a good tile that the top-scoring play keeps', () => {
    expect(findSmartestPlay({ rack: 'CHATS', words: ['CHAT'] })).toMatchObject({
      scoreDeficit: 0,
      reasons: [{ code: 'keepsTiles', tiles: ['S'] }],
    });
  });

  test('gives no reason for a play that is worse in every respect', () => {
    const position = createPosition({ rack: 'HATS', words: ['HAT', 'SAT'], ruleSet: PLAIN_RULES });

    const play = rankPlaysByEquity(position).plays.find(({ word }) => word === 'SAT');

    expect(play).toMatchObject({ scoreDeficit: 3, reasons: [] });
  });
});

describe('openings', () => {
  const layout = PLAIN_RULES.layout.map((row, index) => (index === 8 ? '........T......' : row));
  const options = { rack: 'AT', words: ['AT'], ruleSet: { ...CLASSIC, layout } };

  test('prefers the square that opens no triple word', () => {
    const play = findSmartestPlay(options);

    expect(formatWord(play)).toBe('8G AT');
    expect(play.reasons).toEqual([{ code: 'avoidsOpening', premium: 'tripleWord' }]);
  });
});

describe('with an empty bag', () => {
  test('goes out although another play scores more', () => {
    const position = createLatePosition({ rack: 'OS', unseenTiles: 'QE', words: ['CATS', 'SOT'] });

    expect(findTopPlays(position)[0].word).toBe('CATS');
    expect(rankPlaysByEquity(position).plays[0]).toMatchObject({
      word: 'SOT',
      equity: 3 + 2 * 11,
      reasons: [{ code: 'goesOut', bonus: 11 }],
    });
  });

  test('plays off the most valuable tile if it cannot go out', () => {
    const position = createLatePosition({ rack: 'HSV', unseenTiles: 'E', words: ['CATS', 'AH'] });

    expect(rankPlaysByEquity(position).plays[0]).toMatchObject({
      word: 'AH',
      scoreDeficit: 1,
      reasons: [{ code: 'playsOffTiles', tiles: ['H'] }],
    });
  });
});

describe('exchange advice', () => {
  test('keeps the good tiles when every play leaves a bad rack', () => {
    const position = createPosition({ rack: 'QVVWWS#', words: ['AS'] });

    expect(rankPlaysByEquity(position).exchange).toMatchObject({
      tiles: [...'QVVWW'],
      leave: ['S', '#'],
    });
  });

  test('is given when there is no play', () => {
    const { plays, exchange } = rankPlaysByEquity(
      createPosition({ rack: 'VVWWCCQ', words: ['COW'] }),
    );

    expect(plays).toEqual([]);
    expect(exchange.tiles).toEqual(expect.arrayContaining([...'QVW']));
  });

  test('is absent when a play is better', () => {
    const position = createPosition({ rack: 'RETINAS', words: ['RETAINS'] });

    expect(rankPlaysByEquity(position).exchange).toBeNull();
  });

  test('is absent for an incomplete rack', () => {
    expect(rankPlaysByEquity(createPosition({ rack: 'QVV', words: ['AT'] })).exchange).toBeNull();
  });

  test.each([
    [6, false],
    [7, true],
  ])('with %i tiles in the bag is %s', (bagCount, isExpected) => {
    const unseenTiles = 'E'.repeat(7 + bagCount);
    const position = createLatePosition({ rack: 'VVWWCCQ', unseenTiles, words: ['CAT'] });

    expect(rankPlaysByEquity(position).exchange !== null).toBe(isExpected);
  });
});

test('an empty rack gives no play and no exchange', () => {
  expect(rankPlaysByEquity(createPosition({ rack: '', words: ['AT'] }))).toEqual({
    plays: [],
    exchange: null,
  });
});
