import {
  createRandomColor,
  jitterColor,
  mixColors,
  pickColor,
  pickInkColor,
  type Color,
} from '../drawing/color';
import { createEmblem, type Emblem } from '../drawing/emblem';
import { createTileFace, type TileFace } from '../drawing/tileFace';
import type { Random } from '../random';

export interface TileColors {
  body: Color;
  ink: Color;
}

/** The design and condition of a set of physical tiles. Lengths are in cells. */
export interface TileStyle {
  face: TileFace;
  colors: TileColors;
  /** The colors of tiles that were mixed in from another set. */
  otherColors: TileColors | null;
  colorVariation: number;
  maxInkFading: number;
  grainAlpha: number;
  size: number;
  thickness: number;
  cornerRadius: number;
  bevelWidth: number;
  sideBrightness: number;
  isEngraved: boolean;
  /** The distance between the moulding marks in a tile's corners. */
  dimpleSpacing: number | null;
  hasBorder: boolean;
  speckleCount: number;
  blankEmblem: Emblem | null;
  /** The standard deviation of a tile's offset from its cell's centre. */
  placementError: number;
  turnedTileRate: number;
}

function createTileColors(random: Random, body: Color): TileColors {
  return { body, ink: mixColors(pickInkColor(random, body), body, 0.35 * random.nextFloat() ** 3) };
}

export function createTileStyle(random: Random, squareColor: Color): TileStyle {
  const material = random.pickKey({
    wood: 3,
    ivory: 3,
    dyed: 2,
    arbitrary: 1.2,
    boardColored: 0.8,
  });
  const isWood = material === 'wood' || random.nextBoolean(0.1);
  const body = {
    wood: pickColor(random, '#e0c090 #d0a870 #c09060 #e8d0a8 #a86838 #c8a888'),
    ivory: pickColor(random, '#f0e8d0 #f4f2ec #e8dcb0 #dcdcd0 #f0e098'),
    dyed: pickColor(
      random,
      '#202024 #303848 #682020 #402878 #d84088 #d84020 #2048a0 #186038 #a8d0f0 #f0d030',
    ),
    arbitrary: createRandomColor(random),
    boardColored: jitterColor(random, squareColor, 14),
  }[material];
  return {
    face: createTileFace(random, {
      bottomRight: 86,
      topRight: 4,
      topLeft: 1,
      bottomLeft: 2,
      none: 7,
    }),
    colors: createTileColors(random, body),
    otherColors: random.nextBoolean(0.06)
      ? createTileColors(random, createRandomColor(random))
      : null,
    colorVariation: isWood ? random.nextFloat(0.015, 0.08) : random.nextFloat(0, 0.025),
    maxInkFading: random.nextBoolean(0.8) ? 0.1 : 0.5,
    grainAlpha: isWood ? random.nextFloat(0.03, 0.25) : 0,
    size: random.nextFloat(0.83, 0.99),
    thickness: random.nextFloat(0.08, 0.28),
    cornerRadius: random.nextLogUniform(0.02, 0.2),
    bevelWidth: random.nextFloat(0.008, 0.045),
    sideBrightness: random.nextFloat(0.5, 0.95),
    isEngraved: random.nextBoolean(0.25),
    dimpleSpacing: random.nextBoolean(0.1) ? random.nextFloat(0.55, 0.8) : null,
    hasBorder: random.nextBoolean(0.04),
    speckleCount: random.nextBoolean(0.15) ? random.nextInteger(1, 8) : 0,
    blankEmblem: random.nextBoolean(0.3) ? createEmblem(random) : null,
    placementError: random.nextLogUniform(0.012, 0.08),
    turnedTileRate: random.nextBoolean(0.1) ? 0.04 : 0,
  };
}
