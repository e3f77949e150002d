import fc from 'fast-check';
import { EMPTY_GRID, isOnBoard, offsetSquare, placeTiles } from '../src/board/grid';
import { createLexicon } from '../src/lexicon/buildLexicon';
import { LAYOUTS, RULE_SET_IDS } from '../src/rules/layouts';
import { getRuleSet } from '../src/rules/ruleSets';

// Few tiles of different values make cross-words, repeated letters and bingos frequent.
const TILES_BY_LANGUAGE = {
  en: ['A', 'E', 'D', 'H', 'Z'],
  es: ['A', 'C', 'H', 'CH', 'R', 'RR', 'Ñ'],
};

const DENSE_LAYOUT = LAYOUTS.classic.map((_, row) => 'TdD.t..d'.repeat(5).slice(row, row + 15));

/** Pairs of a title and a rule set, for `test.each`. */
export const RULE_SET_CASES = [
  ...RULE_SET_IDS.map((id) => [id, getRuleSet(id, 'en')]),
  ['Spanish classic', getRuleSet('classic', 'es')],
  ['Spanish feud', getRuleSet('feud', 'es')],
  ['a scanned layout', { ...getRuleSet('feud', 'en'), layout: DENSE_LAYOUT }],
];

/** The runs can be invalid words, touch an edge, be disconnected, and hold unknown or foreign tiles. */
function createGridArbitrary(tile) {
  const coordinate = fc.noBias(fc.integer({ min: 0, max: 14 }));
  const cell = fc.oneof(
    { weight: 16, arbitrary: tile },
    { weight: 3, arbitrary: tile.map((letter) => letter.toLowerCase()) },
    { weight: 1, arbitrary: fc.constantFrom('?', 'Ø') },
  );
  const run = fc.record({
    row: coordinate,
    col: coordinate,
    direction: fc.constantFrom('across', 'down'),
    cells: fc.array(cell, { minLength: 1, maxLength: 3 }),
  });
  const getPlacements = ({ direction, cells, ...square }) =>
    cells.map((cell, index) => ({ ...offsetSquare(square, direction, index), cell }));

  return fc
    .array(run, { maxLength: 6 })
    .map((runs) => placeTiles(EMPTY_GRID, runs.flatMap(getPlacements).filter(isOnBoard)));
}

function createRackArbitrary(tiles, ruleSet) {
  return fc
    .record({ blankCount: fc.nat(ruleSet.blankCount), length: fc.constantFrom(7, 7, 7, 6, 3, 1) })
    .map(({ blankCount, length }) =>
      tiles.slice(0, length).map((tile, index) => (index < blankCount ? '#' : tile)),
    );
}

function createEntriesArbitrary(tile, rackTiles) {
  const word = fc.oneof(
    { weight: 3, arbitrary: fc.array(tile, { minLength: 1, maxLength: 3 }) },
    { weight: 1, arbitrary: fc.shuffledSubarray(rackTiles, { minLength: 4 }) },
  );
  const entry = fc.record({
    word: word.map((tiles) => tiles.join('')).filter(({ length }) => length >= 2 && length <= 15),
    isOffensive: fc.nat(9).map((digit) => digit === 5),
  });
  return fc.uniqueArray(entry, { minLength: 30, maxLength: 40, selector: ({ word }) => word });
}

/** Generates `{ position, words }`, where `words` are those that a play may form. */
export function createPositionArbitrary(ruleSet) {
  const tile = fc.constantFrom(...TILES_BY_LANGUAGE[ruleSet.language]);

  return fc
    .noBias(fc.array(tile, { minLength: 8, maxLength: 8 }))
    .chain((tiles) =>
      fc.record({
        grid: createGridArbitrary(tile),
        rack: createRackArbitrary(tiles, ruleSet),
        entries: createEntriesArbitrary(tile, tiles),
        includesOffensive: fc.boolean(),
      }),
    )
    .map(({ entries, ...fields }) => ({
      position: { ...fields, ruleSet, lexicon: createLexicon(entries, ruleSet.language) },
      words: entries
        .filter(({ isOffensive }) => fields.includesOffensive || !isOffensive)
        .map(({ word }) => word),
    }));
}
