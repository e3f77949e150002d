import type { SKRSContext2D } from '@napi-rs/canvas';
import { BOARD_SIZE } from '@word-finder/engine/rules';

import { drawText, type TextStyle } from './text';

const COLUMN_NAMES = 'ABCDEFGHIJKLMNO';

/** Draws column letters along y = `offset` and row numbers along x = `offset`. */
export function drawCoordinates(context: SKRSContext2D, offset: number, style: TextStyle): void {
  for (let index = 0; index < BOARD_SIZE; index++) {
    drawText(context, COLUMN_NAMES[index], index + 0.5, offset, style);
    drawText(context, String(index + 1), offset, index + 0.5, style);
  }
}
