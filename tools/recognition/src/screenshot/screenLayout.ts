import { BOARD_SIZE, RACK_SIZE } from '@word-finder/engine/rules';

import type { Rectangle } from '../drawing/shapes';
import type { PlacedTile } from '../position';
import type { Random } from '../random';
import type { RackSlot } from '../renderedImage';

/** The parts of a game screen, in board coordinates. */
export interface ScreenLayout {
  screen: Rectangle;
  rackBar: Rectangle;
  rackSlots: RackSlot[];
  pixelsPerCell: number;
}

export function createScreenLayout(random: Random, rack: readonly PlacedTile[]): ScreenLayout {
  const isPhone = random.nextBoolean(0.7);
  const sideMargin = isPhone ? random.pickItem([0, 0.05, 0.2, 0.4]) : random.nextFloat(0.5, 4);
  const topMargin = random.nextFloat(0, 4);
  const slotSize =
    isPhone && random.nextBoolean(0.8) ? random.nextFloat(1.95, 2.15) : random.nextFloat(1, 1.9);
  const rackTop = BOARD_SIZE + random.nextLogUniform(0.2, 4);
  const rackHeight = slotSize * random.nextFloat(1.05, 1.4);
  const rackLeft =
    (BOARD_SIZE - RACK_SIZE * slotSize) * random.pickItem([0.5, 0.5, random.nextFloat()]);
  const screen = {
    x: -sideMargin,
    y: -topMargin,
    width: BOARD_SIZE + 2 * sideMargin,
    height: topMargin + rackTop + rackHeight + random.nextFloat(0, 4),
  };
  const tiles: (PlacedTile | null)[] = [...rack];
  while (tiles.length < RACK_SIZE) {
    tiles.splice(
      random.nextBoolean(0.7) ? tiles.length : random.nextInteger(0, tiles.length),
      0,
      null,
    );
  }
  return {
    screen,
    rackBar: { ...screen, y: rackTop, height: rackHeight },
    rackSlots: tiles.map((tile, index) => ({
      x: rackLeft + (index + 0.5) * slotSize,
      y: rackTop + rackHeight / 2,
      size: slotSize,
      tile,
    })),
    pixelsPerCell: isPhone ? random.nextFloat(30, 52) : random.nextFloat(20, 44),
  };
}
