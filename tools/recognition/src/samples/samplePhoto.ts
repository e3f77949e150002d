import type { SKRSContext2D } from '@napi-rs/canvas';
import { BOARD_SIZE } from '@word-finder/engine/rules';

import { BLACK, formatColor, parseColor } from '../drawing/color';
import { drawCoordinates } from '../drawing/coordinates';
import { mapPremiums, parsePremiumColors } from '../drawing/premiumStyle';
import { createSquare, fillRectangle, strokeRectangle, type Rectangle } from '../drawing/shapes';
import { createFont } from '../drawing/text';
import { drawGrain } from '../drawing/textures';
import { renderPhoto, type PhotoSetup } from '../photo/renderPhoto';
import type { Position } from '../position';
import { Random } from '../random';
import type { RenderedImage } from '../renderedImage';

const SEED = 4;
const FONT = createFont('libre-franklin', 600);

function drawBackground(context: SKRSContext2D, area: Rectangle): void {
  const center = BOARD_SIZE / 2;
  const frameSize = BOARD_SIZE + 1.5;
  fillRectangle(context, area, '#a8764a');
  for (const [markCount, maxMarkSize] of [
    [60, 0.9],
    [700, 0.06],
  ]) {
    drawGrain(context, new Random(SEED), area, {
      color: parseColor('#50280c'),
      maxAlpha: 0.16,
      markCount,
      maxMarkSize,
    });
  }
  for (let spread = 0; spread < 0.6; spread += 0.05) {
    fillRectangle(
      context,
      createSquare(frameSize + spread, center + 0.1, center + 0.2),
      formatColor(BLACK, 0.06),
      0.3 + spread,
    );
  }
  fillRectangle(context, createSquare(frameSize, center, center + 0.1), '#122b27', 0.3);
  fillRectangle(context, createSquare(frameSize, center, center), '#21483f', 0.3);
  strokeRectangle(context, createSquare(frameSize - 0.2, center, center), '#c8b078', 0.02, 0.22);
  drawCoordinates(context, -0.34, { font: FONT, color: '#e8dcb8', capHeight: 0.2 });
}

const SETUP: PhotoSetup = {
  viewpoint: {
    tilt: 0.36,
    azimuth: 0.06,
    roll: -0.01,
    distance: 30,
    cellAspectRatio: 1,
    pixelsPerCell: 62,
    margin: 1.7,
  },
  light: {
    shadowOffset: { x: 0.45, y: 0.55 },
    shadowAlpha: 0.35,
    shadowSpread: 0.05,
    highlightAlpha: 0.45,
    maxTileGlare: 0,
    shadeAlphas: [0.14, 0.1],
    glareAlphas: [0.12],
    gains: [1.03, 1, 0.96],
  },
  boardStyle: {
    squareColor: parseColor('#3d7d68'),
    squareVariation: 0.008,
    squareCornerRadius: 0.03,
    frameColor: parseColor('#21483f'),
    lineColor: parseColor('#dfe3d2'),
    lineWidth: 0.045,
    ridgeHeight: 0,
    hasCornerDots: false,
    premiumColors: parsePremiumColors('#a9d2e6 #4f97cf #f0b3a6 #dd5a48'),
    premiumDecoration: 'none',
    labels: {
      d: ['DOUBLE', 'LETTER'],
      t: ['TRIPLE', 'LETTER'],
      D: ['DOUBLE', 'WORD'],
      T: ['TRIPLE', 'WORD'],
    },
    labelColors: mapPremiums(() => parseColor('#22282c')),
    labelFont: FONT,
    labelHeight: 0.13,
    labelRadians: 0,
    centerEmblem: { shape: 'star', radius: 0.36, tipCount: 5, lineWidth: 0, text: '', font: FONT },
  },
  tileStyle: {
    face: {
      font: FONT,
      letterCenter: { x: -0.04, y: -0.03 },
      letterHeight: 0.5,
      valueCenter: { x: 0.33, y: 0.31 },
      valueHeight: 0.16,
    },
    colors: { body: parseColor('#f0dcb0'), ink: parseColor('#2a2018') },
    otherColors: null,
    colorVariation: 0.015,
    maxInkFading: 0.05,
    grainAlpha: 0.06,
    size: 0.93,
    thickness: 0.22,
    cornerRadius: 0.08,
    bevelWidth: 0.025,
    sideBrightness: 0.7,
    isEngraved: true,
    dimpleSpacing: null,
    hasBorder: false,
    speckleCount: 0,
    blankEmblem: null,
    placementError: 0.018,
    turnedTileRate: 0,
  },
  drawBackground,
};

/** Renders `position` as a clear handheld photo of a wooden set. */
export function renderSamplePhoto(position: Position): Promise<RenderedImage> {
  return renderPhoto(new Random(SEED), position, SETUP);
}
