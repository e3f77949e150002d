import { RACK_SIZE, type RuleSet } from '../rules/ruleSets';
import { MIN_WORD_LENGTH } from '../rules/tiles';
import {
  findRun,
  getCell,
  getCellValue,
  getCrossDirection,
  isOccupied,
  isOnBoard,
  placeTiles,
  type Cell,
  type Direction,
  type Grid,
  type Placement,
  type Square,
} from './grid';
import { getPlayHints, type PlayHint } from './hints';
import { getSquareType } from './premiums';

export interface ScoredTile extends Placement {
  value: number;
  /** 1 unless the tile is new and lies on a letter premium. */
  letterMultiplier: number;
  isNew: boolean;
}

export interface ScoredWord {
  word: string;
  tiles: ScoredTile[];
  wordMultiplier: number;
  score: number;
}

/** `row` and `col` give the first square of the main word. */
export interface ScoredPlay extends Square {
  direction: Direction;
  word: string;
  /** The cells of the main word, those already on the board included. */
  cells: Cell[];
  placements: Placement[];
  /** The main word, then the cross-words. */
  words: ScoredWord[];
  bingoBonus: number;
  score: number;
  hints: PlayHint[];
}

function scoreWord(run: Square[], grid: Grid, nextGrid: Grid, ruleSet: RuleSet): ScoredWord {
  let text = '';
  let letterSum = 0;
  let wordMultiplier = 1;

  const tiles = run.map((square) => {
    const cell = getCell(nextGrid, square);
    const value = getCellValue(cell, ruleSet);
    const isNew = !isOccupied(grid, square);
    let letterMultiplier = 1;
    if (isNew) {
      const squareType = getSquareType(ruleSet.layout, square);
      letterMultiplier = squareType.letterMultiplier;
      wordMultiplier *= squareType.wordMultiplier;
    }
    text += cell;
    letterSum += value * letterMultiplier;
    return { row: square.row, col: square.col, cell, value, letterMultiplier, isNew };
  });

  return { word: text.toUpperCase(), tiles, wordMultiplier, score: letterSum * wordMultiplier };
}

/** The main word of a single placement is the longer of its two words. */
function getMainDirection(nextGrid: Grid, placements: Placement[]): Direction {
  const first = placements[0];
  const isAcross =
    placements.length > 1
      ? first.row === placements[1].row
      : findRun(nextGrid, first, 'across').length >= findRun(nextGrid, first, 'down').length;
  return isAcross ? 'across' : 'down';
}

/**
 * Scores `placements` on `grid`, without checking the words against a lexicon.
 *
 * Returns `null` unless `placements` cover empty squares and all belong to one word.
 */
export function scorePlay(
  grid: Grid,
  placements: Placement[],
  ruleSet: RuleSet,
): ScoredPlay | null {
  return formsOneWord(grid, placements) ? describePlay(grid, placements, ruleSet) : null;
}

function formsOneWord(grid: Grid, placements: Placement[]): boolean {
  const isVacant = (square: Square): boolean => isOnBoard(square) && !isOccupied(grid, square);
  if (placements.length === 0 || !placements.every(isVacant)) {
    return false;
  }
  const nextGrid = placeTiles(grid, placements);
  const run = findRun(nextGrid, placements[0], getMainDirection(nextGrid, placements));
  return run.length >= MIN_WORD_LENGTH && run.filter(isVacant).length === placements.length;
}

/** Like `scorePlay`, for `placements` that are known to form one word. */
export function describePlay(grid: Grid, placements: Placement[], ruleSet: RuleSet): ScoredPlay {
  const nextGrid = placeTiles(grid, placements);
  const direction = getMainDirection(nextGrid, placements);
  const mainWord = scoreWord(findRun(nextGrid, placements[0], direction), grid, nextGrid, ruleSet);
  const crossWords = placements
    .map((placement) => findRun(nextGrid, placement, getCrossDirection(direction)))
    .filter((run) => run.length >= MIN_WORD_LENGTH)
    .map((run) => scoreWord(run, grid, nextGrid, ruleSet));
  const words = [mainWord].concat(crossWords);
  const bingoBonus = placements.length === RACK_SIZE ? ruleSet.bingoBonus : 0;

  return {
    row: mainWord.tiles[0].row,
    col: mainWord.tiles[0].col,
    direction,
    word: mainWord.word,
    cells: mainWord.tiles.map(({ cell }) => cell),
    placements,
    words,
    bingoBonus,
    score: words.reduce((sum, { score }) => sum + score, bingoBonus),
    hints: getPlayHints(
      placements,
      crossWords.map(({ word }) => word),
      ruleSet.layout,
    ),
  };
}
