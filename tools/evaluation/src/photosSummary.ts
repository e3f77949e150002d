import { parseGrid } from '@word-finder/engine/board';
import type { LanguageCode } from '@word-finder/engine/rules';

import type { Evaluation } from './dataset';

export interface PhotoLabels {
  /** Absent or `null` for an image without a board. */
  rows?: string[] | null;
  rack?: string | null;
  language: LanguageCode | null;
}

export interface PhotoOutput {
  image: string;
  /** `null` if the image was refused. */
  rows: string[] | null;
  rack: string | null;
  /** `[row, col]` pairs. */
  uncertainCells: number[][];
  durationMs: number;
}

export interface PhotoCase {
  labels: PhotoLabels;
  output: PhotoOutput;
}

interface BoardScore {
  isExact: boolean;
  tileCount: number;
  errorCount: number;
  flaggedErrorCount: number;
  flagCount: number;
}

/** Compares without case. Every tile of a refused board counts as an error. */
function scoreBoard({ labels, output }: PhotoCase): BoardScore {
  const expectedGrid = parseGrid(labels.rows ?? []);
  const actualGrid = parseGrid(output.rows ?? []);
  const errors = expectedGrid.flatMap((cells, row) =>
    cells.flatMap((cell, col) =>
      cell.toUpperCase() === actualGrid[row][col].toUpperCase() ? [] : [[row, col]],
    ),
  );
  const flags = new Set(output.uncertainCells.map(String));
  return {
    isExact: output.rows !== null && errors.length === 0,
    tileCount: expectedGrid.flat().filter((cell) => cell !== '').length,
    errorCount: errors.length,
    flaggedErrorCount: errors.filter((square) => flags.has(String(square))).length,
    flagCount: flags.size,
  };
}

function formatCount<Item>(items: readonly Item[], predicate: (item: Item) => boolean): string {
  return `${items.filter(predicate).length} of ${items.length}`;
}

export function summarizePhotos(cases: readonly PhotoCase[]): Evaluation['summary'] {
  const boards = cases.filter(({ labels }) => labels.rows).map(scoreBoard);
  const casesWithoutBoard = cases.filter(({ labels }) => !labels.rows);
  const casesWithRack = cases.filter(({ labels }) => labels.rack);
  const durations = cases
    .map(({ output }) => output.durationMs)
    .sort((first, second) => first - second);
  const getTotal = (key: Exclude<keyof BoardScore, 'isExact'>): number =>
    boards.reduce((total, board) => total + board[key], 0);
  const errorPercentage = (100 * getTotal('errorCount')) / getTotal('tileCount');
  return {
    'Exact boards': formatCount(boards, ({ isExact }) => isExact),
    'Tile errors': `${getTotal('errorCount')} of ${getTotal('tileCount')} (${errorPercentage.toFixed(2)}%)`,
    'Errors flagged': `${getTotal('flaggedErrorCount')} of ${getTotal('errorCount')}`,
    'Flags per board': (getTotal('flagCount') / boards.length).toFixed(2),
    'Exact racks': formatCount(casesWithRack, ({ labels, output }) => labels.rack === output.rack),
    'Images without a board refused': formatCount(
      casesWithoutBoard,
      ({ output }) => output.rows === null,
    ),
    'Median duration (ms)': durations[Math.floor(durations.length / 2)],
  };
}
