import {
  BLACK,
  createRandomColor,
  getLuminance,
  mixColors,
  pickColor,
  pickInkColor,
  WHITE,
  type Color,
} from '../drawing/color';
import { createEmblem, type Emblem } from '../drawing/emblem';
import {
  createPremiumLabels,
  mapPremiums,
  pickLabelHeight,
  pickPremiumColors,
  type ByPremium,
} from '../drawing/premiumStyle';
import { pickFont, type Font } from '../drawing/text';
import { createTileFace, type TileFace } from '../drawing/tileFace';
import type { TileColors } from '../photo/tileStyle';
import type { Random } from '../random';

const LIGHT_SQUARES = '#eceae8 #d4dce0 #ffffff #e4dcc8 #c8c8d8';
const DARK_SQUARES = '#2c3038 #181818 #404448 #203858 #186848';
const TILE_PALETTE =
  '#f4b848 #f0c878 #f4f2ec #fcfcf8 #f0e0b8 #4070c0 #f8ec90 #683888 #d880c0 #303030';
const BLANK_MARK_WEIGHTS = { noValue: 6, zeroValue: 2.5, coloredLetter: 1, badge: 1 };

/** The design of a game app's board. Lengths are in cells. */
export interface Skin {
  pageColor: Color;
  gapColor: Color;
  gapWidth: number;
  squareColor: Color;
  squareCornerRadius: number;
  /** The opacity of the inner shadow at the top of each square. */
  squareShading: number;
  premiumColors: ByPremium<Color>;
  premiumCornerRadius: number;
  labels: ByPremium<string[]>;
  labelColors: ByPremium<Color>;
  labelFont: Font;
  labelHeight: number;
  centerEmblem: Emblem;
  face: TileFace;
  /** The colors of the player's tiles, the opponent's tiles and the last play. */
  tileColors: [TileColors, TileColors, TileColors];
  tileSize: number;
  tileCornerRadius: number;
  tileGradient: number;
  tileEdgeHeight: number;
  tileOutlineAlpha: number;
  letterShadowAlpha: number;
  /** Below 1, a premium square shows through its tile. */
  tileAlpha: number;
  tilePattern: 'none' | 'grain' | 'speckles' | 'emblem';
  /** Adjacent tiles are drawn as one shape. */
  joinsTiles: boolean;
  /** How a played blank differs from a regular tile. */
  blankMark: keyof typeof BLANK_MARK_WEIGHTS;
  accentColor: Color;
  scoreBadgeCount: number;
}

function pickTileColors(random: Random): TileColors {
  const body = random.nextBoolean(0.75)
    ? pickColor(random, TILE_PALETTE)
    : createRandomColor(random);
  return { body, ink: pickInkColor(random, body) };
}

function pickLastPlayColors(random: Random, regular: TileColors): TileColors {
  const isWhiteLegible = getLuminance(regular.body) < 0.86;
  return isWhiteLegible && random.nextBoolean()
    ? { ...regular, ink: WHITE }
    : pickTileColors(random);
}

export function createSkin(random: Random): Skin {
  const squareColor = random.nextBoolean(0.85)
    ? pickColor(random, random.pickItem([LIGHT_SQUARES, LIGHT_SQUARES, DARK_SQUARES]))
    : createRandomColor(random);
  const gapColor =
    getLuminance(squareColor) < 0.93 && random.nextBoolean(0.5)
      ? mixColors(
          squareColor,
          WHITE,
          random.nextFloat(0.1 + 0.8 * getLuminance(squareColor) ** 2, 1),
        )
      : mixColors(
          squareColor,
          BLACK,
          random.nextFloat(0.35 - 0.3 * getLuminance(squareColor), 0.7),
        );
  const premiumColors = pickPremiumColors(random);
  const hasWhiteLabels = random.nextBoolean(0.5);
  const labelFormat = random.pickKey({
    initials: 9,
    code: 7,
    multiplier: 1.5,
    twoLines: 0.7,
    threeLines: 1,
    none: 1.3,
  });
  const squareCornerRadius = random.nextBoolean(0.3) ? 0 : random.nextFloat(0.04, 0.26);
  const face = createTileFace(random, {
    topRight: 50,
    bottomRight: 36,
    topLeft: 4,
    bottomLeft: 2,
    none: 8,
  });
  const playerColors = pickTileColors(random);
  const joinsTiles = random.nextBoolean(0.35);
  return {
    pageColor: random.pickItem([gapColor, gapColor, squareColor, createRandomColor(random)]),
    gapColor,
    gapWidth: random.nextLogUniform(0.025, 0.14),
    squareColor,
    squareCornerRadius,
    squareShading: random.nextBoolean(0.3) ? random.nextFloat(0.05, 0.3) : 0,
    premiumColors,
    premiumCornerRadius: random.nextBoolean(0.93) ? squareCornerRadius : 0.45,
    labels: createPremiumLabels(random, labelFormat),
    labelColors: mapPremiums((symbol) => {
      const color = premiumColors[symbol];
      return hasWhiteLabels && getLuminance(color) < 0.75
        ? WHITE
        : mixColors(pickInkColor(random, color), color, random.nextFloat(0, 0.4));
    }),
    labelFont: random.nextBoolean() ? face.font : pickFont(random),
    labelHeight: pickLabelHeight(random, labelFormat),
    centerEmblem: createEmblem(random),
    face,
    tileColors: [
      playerColors,
      random.nextBoolean(0.25) ? pickTileColors(random) : playerColors,
      pickLastPlayColors(random, playerColors),
    ],
    tileSize: joinsTiles ? 1.02 : random.nextFloat(0.88, 1),
    tileCornerRadius: random.nextFloat(0.02, 0.25),
    tileGradient: random.nextBoolean(0.35) ? random.nextFloat(0.05, 0.35) : 0,
    tileEdgeHeight: random.nextBoolean(0.4) ? random.nextFloat(0.03, 0.09) : 0,
    tileOutlineAlpha: !joinsTiles && random.nextBoolean(0.4) ? random.nextFloat(0.2, 0.9) : 0,
    letterShadowAlpha: random.nextBoolean(0.15) ? random.nextFloat(0.15, 0.5) : 0,
    tileAlpha: random.nextBoolean(0.3) ? random.nextFloat(0.75, 0.95) : 1,
    tilePattern: random.pickKey({ none: 15, grain: 2, speckles: 1.5, emblem: 1.5 }),
    joinsTiles,
    blankMark: face.valueCenter
      ? random.pickKey(BLANK_MARK_WEIGHTS)
      : random.pickKey({ coloredLetter: 1, badge: 1 }),
    accentColor: pickColor(random, '#d82020 #e86030 #2878e0 #28a048'),
    scoreBadgeCount: random.nextBoolean() ? random.nextInteger(1, 6) : 0,
  };
}
