import type { Layout } from '@word-finder/engine/rules';

import type { Point } from './geometry';

export type ImageRefusalReason = 'unsupportedFormat' | 'imageTooLarge' | 'corruptImage';
export type BoardRefusalReason = 'noBoard' | 'boardCutOff' | 'tooBlurred';
export type RefusalReason = ImageRefusalReason | BoardRefusalReason;

export interface RecognizedBoard {
  /** `grid[row][column]` is `""`, a tile (`"A"`, `"CH"`), a blank's letter in lowercase, or `"?"`. */
  grid: string[][];
  /**
   * The outer corners of `grid`: top left, top right, bottom right, bottom left, as its letters
   * read. Coordinates are fractions of the image's width and height after EXIF orientation.
   */
  corners: [Point, Point, Point, Point];
  /** The mean of `cellConfidences` over the cells that hold a tile or are uncertain. */
  confidence: number;
  /** The probability, from 0 to 1, that each cell of `grid` is correct. */
  cellConfidences: number[][];
  /** A screenshot's rack from left to right, with `#` for a blank. `null` if none is visible. */
  rack: string[] | null;
  /** A screenshot's premium squares. `null` for a photo. */
  layout: Layout | null;
}

export type RecognitionResult =
  { status: 'recognized'; board: RecognizedBoard } | { status: 'refused'; reason: RefusalReason };
