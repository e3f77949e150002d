import { EMPTY_GRID, placeTiles } from '../src/board/grid';
import { parseCells, parseGrid } from '../src/board/gridText';
import { getWordPlacements } from '../src/board/wordPlacements';
import { createLexicon } from '../src/lexicon/buildLexicon';
import { getRuleSet } from '../src/rules/ruleSets';

const COLUMNS = 'ABCDEFGHIJKLMNO';

export const CLASSIC = getRuleSet('classic', 'en');

/** Accepts both `H8` and `8H`. */
export function parseSquare(text) {
  return { row: Number(text.replace(/\D/, '')) - 1, col: COLUMNS.indexOf(text.replace(/\d+/, '')) };
}

/** `8H CAT` runs across from row 8, column H, and `H8 CAT` runs down. Lowercase is a blank. */
export function parseWord(notation) {
  const [square, word] = notation.split(' ');
  const direction = /^\d/.test(square) ? 'across' : 'down';
  return { ...parseSquare(square), direction, cells: parseCells(word) };
}

/** The inverse of `parseWord`. */
export function formatWord({ row, col, direction, cells }) {
  const square = direction === 'across' ? `${row + 1}${COLUMNS[col]}` : `${COLUMNS[col]}${row + 1}`;
  return `${square} ${cells.map((cell) => (cell.length > 1 ? `[${cell}]` : cell)).join('')}`;
}

export function createGrid(...notations) {
  return notations.reduce(
    (grid, notation) => placeTiles(grid, getWordPlacements(grid, parseWord(notation))),
    EMPTY_GRID,
  );
}

/** Returns a grid that holds the picture `rows` with its top left corner on `square`. */
export function drawGrid(square, rows) {
  const { row, col } = parseSquare(square);
  const lines = rows.trim().split(/\s+/);
  return parseGrid([...Array(row).fill(''), ...lines.map((line) => '.'.repeat(col) + line)]);
}

export function createPosition({ grid = EMPTY_GRID, rack, words, ruleSet = CLASSIC, ...options }) {
  const lexicon = createLexicon(words, ruleSet.language);
  return { grid, rack: parseCells(rack), ruleSet, lexicon, ...options };
}

/** Maps each of `plays`, in the notation of `formatWord`, to its score. */
export function getScoresByPlay(plays) {
  return Object.fromEntries(plays.map((play) => [formatWord(play), play.score]));
}
