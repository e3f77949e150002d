import type { Layout } from '../rules/layouts';
import type { Square } from './grid';

/** In descending order of importance. */
export const PREMIUMS = ['tripleWord', 'doubleWord', 'tripleLetter', 'doubleLetter'] as const;

export type Premium = (typeof PREMIUMS)[number];

export interface SquareType {
  premium: Premium | null;
  letterMultiplier: number;
  wordMultiplier: number;
}

export const PLAIN_SQUARE: SquareType = { premium: null, letterMultiplier: 1, wordMultiplier: 1 };

const SQUARE_TYPES: Record<string, SquareType> = {
  T: { premium: 'tripleWord', letterMultiplier: 1, wordMultiplier: 3 },
  D: { premium: 'doubleWord', letterMultiplier: 1, wordMultiplier: 2 },
  t: { premium: 'tripleLetter', letterMultiplier: 3, wordMultiplier: 1 },
  d: { premium: 'doubleLetter', letterMultiplier: 2, wordMultiplier: 1 },
  '.': PLAIN_SQUARE,
};

export function getSquareType(layout: Layout, { row, col }: Square): SquareType {
  return SQUARE_TYPES[layout[row][col]];
}

export function getPremium(layout: Layout, square: Square): Premium | null {
  return getSquareType(layout, square).premium;
}
