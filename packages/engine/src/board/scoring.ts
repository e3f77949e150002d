import { RACK_SIZE, type RuleSet } from '../rules/ruleSets';
import { MIN_WORD_LENGTH } from '../rules/tiles';
import {
  countAdjacentTiles,
  countJoinedTiles,
  EMPTY_CELL,
  findRun,
  getCellValue,
  getCrossDirection,
  isOccupied,
  isOnBoard,
  offsetSquare,
  placeTiles,
  type Cell,
  type Direction,
  type Grid,
  type Placement,
  type Square,
} from './grid';
import { getPlayHints, type PlayHint } from './hints';
import { getSquareType, PLAIN_SQUARE } from './premiums';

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
  /** In reading order. */
  placements: Placement[];
  /** The main word, then the cross-words. */
  words: ScoredWord[];
  bingoBonus: number;
  score: number;
  hints: PlayHint[];
}

/** Scores the word in `direction` that consists of `placements` and the tiles of `grid` around them. */
function scoreWord(
  grid: Grid,
  placements: readonly Placement[],
  direction: Direction,
  ruleSet: RuleSet,
): ScoredWord {
  const tiles: ScoredTile[] = [];
  const leadingCount = countAdjacentTiles(grid, placements[0], direction, -1);
  let { row, col } = offsetSquare(placements[0], direction, -leadingCount);
  let placedCount = 0;
  let text = '';
  let letterSum = 0;
  let wordMultiplier = 1;

  while (placedCount < placements.length || grid[row]?.[col]) {
    const placement = grid[row][col] === EMPTY_CELL ? placements[placedCount++] : null;
    const cell = placement?.cell ?? grid[row][col];
    const type = placement === null ? PLAIN_SQUARE : getSquareType(ruleSet.layout, placement);
    const { letterMultiplier } = type;
    const value = getCellValue(cell, ruleSet);
    tiles.push({ row, col, cell, value, letterMultiplier, isNew: placement !== null });
    text += cell;
    letterSum += value * letterMultiplier;
    wordMultiplier *= type.wordMultiplier;
    if (direction === 'across') {
      col++;
    } else {
      row++;
    }
  }

  return { word: text.toUpperCase(), tiles, wordMultiplier, score: letterSum * wordMultiplier };
}

/** The main word of a single placement is the longer of its two words. */
export function getMainDirection(grid: Grid, placements: readonly Square[]): Direction {
  const first = placements[0];
  const isAcross =
    placements.length > 1
      ? first.row === placements[1].row
      : countJoinedTiles(grid, first, 'across') >= countJoinedTiles(grid, first, 'down');
  return isAcross ? 'across' : 'down';
}

/** Requires `placements` to be in reading order and to form one word on empty squares. */
export function describePlay(grid: Grid, placements: Placement[], ruleSet: RuleSet): ScoredPlay {
  const direction = getMainDirection(grid, placements);
  const crossDirection = getCrossDirection(direction);
  const mainWord = scoreWord(grid, placements, direction, ruleSet);
  const bingoBonus = placements.length === RACK_SIZE ? ruleSet.bingoBonus : 0;
  const words = [mainWord];
  const crossWords: string[] = [];
  let score = mainWord.score + bingoBonus;

  for (const placement of placements) {
    if (countJoinedTiles(grid, placement, crossDirection) > 0) {
      const crossWord = scoreWord(grid, [placement], crossDirection, ruleSet);
      words.push(crossWord);
      crossWords.push(crossWord.word);
      score += crossWord.score;
    }
  }

  return {
    row: mainWord.tiles[0].row,
    col: mainWord.tiles[0].col,
    direction,
    word: mainWord.word,
    cells: mainWord.tiles.map(({ cell }) => cell),
    placements,
    words,
    bingoBonus,
    score,
    hints: getPlayHints(placements, crossWords, ruleSet.layout),
  };
}

function formsOneWord(grid: Grid, placements: readonly Placement[]): boolean {
  const isVacant = (square: Square): boolean => isOnBoard(square) && !isOccupied(grid, square);
  if (placements.length === 0 || !placements.every(isVacant)) {
    return false;
  }
  const direction = getMainDirection(grid, placements);
  const run = findRun(placeTiles(grid, placements), placements[0], direction);
  return run.length >= MIN_WORD_LENGTH && run.filter(isVacant).length === placements.length;
}

/**
 * Scores `placements` on `grid`, without checking the words against a lexicon.
 *
 * Returns `null` unless `placements` cover empty squares and all belong to one word.
 */
export function scorePlay(
  grid: Grid,
  placements: readonly Placement[],
  ruleSet: RuleSet,
): ScoredPlay | null {
  const sortedPlacements = placements
    .slice()
    .sort((first, second) => first.row - second.row || first.col - second.col);
  return formsOneWord(grid, sortedPlacements)
    ? describePlay(grid, sortedPlacements, ruleSet)
    : null;
}
