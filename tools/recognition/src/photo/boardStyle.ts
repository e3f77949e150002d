import {
  createRandomColor,
  pickColor,
  pickInkColor,
  scaleColor,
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
import type { Random } from '../random';

const SQUARE_PALETTE =
  '#cfc4a8 #c8c0b4 #b89870 #e8e4dc #f2f0ec #ece4b8 #d8b888 #1f8850 #286040 #30a058 #286878 #d0a828 #68b0c0 #282830';
const FRAME_PALETTE = '#c82828 #782020 #f0eee8 #202020 #185838 #a87848 #283878';
const DECORATION_WEIGHTS = { none: 5, teeth: 3, ticks: 2, diamond: 1.5, outline: 1, disc: 0.5 };

/** The design of a physical board. Lengths are in cells. */
export interface BoardStyle {
  squareColor: Color;
  /** The standard deviation of the brightness between squares. */
  squareVariation: number;
  squareCornerRadius: number;
  frameColor: Color;
  lineColor: Color;
  lineWidth: number;
  /** The height of a moulded grid, or 0 for a printed one. */
  ridgeHeight: number;
  hasCornerDots: boolean;
  premiumColors: ByPremium<Color>;
  premiumDecoration: keyof typeof DECORATION_WEIGHTS;
  labels: ByPremium<string[]>;
  labelColors: ByPremium<Color>;
  labelFont: Font;
  labelHeight: number;
  labelRadians: number;
  centerEmblem: Emblem;
}

export function createBoardStyle(random: Random): BoardStyle {
  const squareColor = random.nextBoolean(0.8)
    ? pickColor(random, SQUARE_PALETTE)
    : createRandomColor(random);
  const lineColor = random.pickItem([
    pickColor(random, '#f4f2ec'),
    pickColor(random, '#f4f2ec #e0d8c0 #c0a050'),
    pickColor(random, '#202020 #505050'),
    scaleColor(squareColor, random.nextFloat(0.5, 0.92)),
    random.nextBoolean() ? createRandomColor(random) : scaleColor(squareColor, 1.2),
  ]);
  const premiumColors = pickPremiumColors(random);
  const labelFormat = random.pickKey({
    threeLines: 8,
    twoLines: 3,
    multiplier: 2,
    initials: 1.3,
    code: 1.3,
    factor: 0.8,
    pips: 0.6,
    none: 4,
  });
  const commonLabelColor = random.nextBoolean(0.5) ? pickColor(random, '#202020 #404048') : null;
  return {
    squareColor,
    squareVariation: random.nextBoolean(0.8) ? 0.008 : random.nextFloat(0.01, 0.05),
    squareCornerRadius: random.nextBoolean(0.8) ? 0 : random.nextFloat(0.03, 0.2),
    frameColor: random.pickItem([
      squareColor,
      squareColor,
      lineColor,
      pickColor(random, FRAME_PALETTE),
      createRandomColor(random),
    ]),
    lineColor,
    lineWidth: random.nextLogUniform(0.02, 0.15),
    ridgeHeight: random.nextBoolean(0.3) ? random.nextFloat(0.04, 0.12) : 0,
    hasCornerDots: random.nextBoolean(0.1),
    premiumColors,
    premiumDecoration: random.pickKey(DECORATION_WEIGHTS),
    labels: createPremiumLabels(random, labelFormat),
    labelColors: mapPremiums(
      (symbol) => commonLabelColor ?? pickInkColor(random, premiumColors[symbol]),
    ),
    labelFont: pickFont(random),
    labelHeight: pickLabelHeight(random, labelFormat),
    labelRadians: random.nextBoolean(0.8) ? 0 : random.pickItem([-0.25, 0.5, 1, 1.5]) * Math.PI,
    centerEmblem: createEmblem(random),
  };
}
