/** A brute-force move generator that shares no board logic with the engine. */
import { splitIntoTiles } from '../src/rules/tiles';

const SIZE = 15;
const CENTER = 7;
const STEPS = [
  [0, 1],
  [1, 0],
];
const LETTER_MULTIPLIERS = { d: 2, t: 3 };
const WORD_MULTIPLIERS = { D: 2, T: 3 };

/** Identifies a play by its squares and letters, whichever of them are blanks. */
export function getPlayKey(placements) {
  return placements.map(({ row, col, cell }) => `${row},${col},${cell.toUpperCase()}`).join(' ');
}

/** Returns the new tiles that spell exactly `tiles` from the given square, or an empty array. */
function fitWord(grid, tiles, firstRow, firstCol, [rowStep, colStep]) {
  const getCell = (offset) => grid[firstRow + offset * rowStep]?.[firstCol + offset * colStep];
  const fits = tiles.every(
    (tile, index) => getCell(index) === '' || getCell(index)?.toUpperCase() === tile,
  );
  if (!fits || getCell(-1) || getCell(tiles.length)) {
    return [];
  }
  return tiles
    .map((cell, index) => ({
      row: firstRow + index * rowStep,
      col: firstCol + index * colStep,
      cell,
    }))
    .filter(({ row, col }) => grid[row][col] === '');
}

/** Returns the empty squares that a play must cover one of. */
function findContactSquares(grid) {
  const squares = grid.flatMap((cells, row) => cells.map((_, col) => ({ row, col })));
  if (squares.every(({ row, col }) => grid[row][col] === '')) {
    return [{ row: CENTER, col: CENTER }];
  }
  return squares.filter(
    ({ row, col }) =>
      grid[row][col] === '' &&
      (grid[row - 1]?.[col] || grid[row + 1]?.[col] || grid[row][col - 1] || grid[row][col + 1]),
  );
}

/** Returns each word that contains one of `placements`, as an array of tiles. */
function findFormedWords(grid, placements) {
  const getTile = (row, col) =>
    placements.find((placement) => placement.row === row && placement.col === col) ??
    (grid[row]?.[col] ? { row, col, cell: grid[row][col] } : null);
  const wordsByStart = new Map();

  for (const placement of placements) {
    for (const [rowStep, colStep] of STEPS) {
      let { row, col } = placement;
      while (getTile(row - rowStep, col - colStep)) {
        row -= rowStep;
        col -= colStep;
      }
      const word = [];
      wordsByStart.set((row * SIZE + col) * 2 + rowStep, word);
      for (; getTile(row, col); row += rowStep, col += colStep) {
        word.push(getTile(row, col));
      }
    }
  }
  return [...wordsByStart.values()].filter((word) => word.length > 1);
}

function scorePlacements(grid, placements, { layout, tileValues, bingoBonus }) {
  let score = placements.length === 7 ? bingoBonus : 0;
  for (const word of findFormedWords(grid, placements)) {
    let sum = 0;
    let multiplier = 1;
    for (const tile of word) {
      const premium = placements.includes(tile) ? layout[tile.row][tile.col] : '.';
      sum += (tileValues[tile.cell] ?? 0) * (LETTER_MULTIPLIERS[premium] ?? 1);
      multiplier *= WORD_MULTIPLIERS[premium] ?? 1;
    }
    score += sum * multiplier;
  }
  return score;
}

/** Returns every way to take the letters of `placements` from `rack`. */
function listBlankAssignments([first, ...rest], rack) {
  if (first === undefined) {
    return [[]];
  }
  return [first.cell, '#']
    .filter((tile) => rack.includes(tile))
    .flatMap((tile) => {
      const cell = tile === '#' ? first.cell.toLowerCase() : tile;
      const leave = rack.filter((_, index) => index !== rack.indexOf(tile));
      return listBlankAssignments(rest, leave).map((others) => [{ ...first, cell }, ...others]);
    });
}

/** Maps the key of each legal play over the word list `words` to its best score. */
export function findReferenceScores({ grid, rack, ruleSet }, words) {
  const wordTiles = [...new Set(words)].map((word) => splitIntoTiles(word, ruleSet.language));
  const spellings = new Set(wordTiles.map((tiles) => tiles.join(' ')));
  const isWord = (word) => spellings.has(word.map(({ cell }) => cell.toUpperCase()).join(' '));
  const contactSquares = findContactSquares(grid);
  const scores = {};

  function addPlay(placements) {
    const assignments = placements.length > 0 ? listBlankAssignments(placements, rack) : [];
    if (assignments.length > 0 && findFormedWords(grid, placements).every(isWord)) {
      scores[getPlayKey(placements)] = Math.max(
        ...assignments.map((assignment) => scorePlacements(grid, assignment, ruleSet)),
      );
    }
  }

  for (const tiles of wordTiles.filter(({ length }) => length > 1)) {
    for (const { row, col } of contactSquares) {
      for (const step of STEPS) {
        tiles.forEach((_, offset) =>
          addPlay(fitWord(grid, tiles, row - offset * step[0], col - offset * step[1], step)),
        );
      }
    }
  }
  return scores;
}
