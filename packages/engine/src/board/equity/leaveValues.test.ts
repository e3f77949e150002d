import fc from 'fast-check';
import { LANGUAGE_CODES } from '../../rules/languages';
import { getRuleSet, getRuleSetIds } from '../../rules/ruleSets';
import { EQUITY_TABLES } from './equityTable';
import { evaluateLeaves } from './leaveValues';

function evaluateLeave(leave, language = 'en') {
  return evaluateLeaves([...leave], EQUITY_TABLES[language], language).at(-1);
}

function sumTableTerms(leave, { tiles, tileValues, pairValues, balanceValues }) {
  const indexes = leave.map((tile) => tiles.indexOf(tile)).sort((first, second) => first - second);
  const terms = [
    balanceValues[leave.length][leave.filter((tile) => 'AEIOU'.includes(tile)).length],
    ...indexes.map((index) => tileValues[index]),
    ...indexes.flatMap((first, count) =>
      indexes.slice(0, count).map((second) => pairValues[first][second]),
    ),
  ];
  return terms.reduce((sum, term) => sum + term);
}

test('the value of a subset is the sum of its tile, pair and balance terms', () => {
  const table = EQUITY_TABLES.en;
  const racks = fc.array(fc.constantFrom(...table.tiles), { minLength: 7, maxLength: 7 });

  fc.assert(
    fc.property(racks, fc.nat(127), (rack, subset) => {
      const leave = rack.filter((_, index) => subset & (1 << index));

      expect(evaluateLeaves(rack, table, 'en')[subset]).toBeCloseTo(sumTableTerms(leave, table));
    }),
  );
});

test('a tile outside the table counts only as a consonant', () => {
  const { tiles, tileValues, balanceValues } = EQUITY_TABLES.en;

  expect(evaluateLeave('ÑE')).toBe(tileValues[tiles.indexOf('E')] + balanceValues[2][1]);
});

test.each([
  ['#', 'S'],
  ['S', 'T'],
  ['QU', 'QO'],
  ['ER', 'EE'],
  ['AERT', 'AEIO'],
])('the English table prefers %s to %s', (betterLeave, worseLeave) => {
  expect(evaluateLeave(betterLeave)).toBeGreaterThan(evaluateLeave(worseLeave));
});

describe.each(LANGUAGE_CODES)('the %s table', (language) => {
  test('has the tiles of every rule set', () => {
    for (const id of getRuleSetIds(language)) {
      const tiles = ['#', ...Object.keys(getRuleSet(id, language).tileCounts)];

      expect([...EQUITY_TABLES[language].tiles].sort()).toEqual(tiles.sort());
    }
  });

  test('values the blank above every other tile', () => {
    const values = EQUITY_TABLES[language].tiles.map((tile) => evaluateLeave([tile], language));

    expect(evaluateLeave('#', language)).toBe(Math.max(...values));
  });
});
