import type { SKRSContext2D } from '@napi-rs/canvas';
import { BOARD_SIZE, RACK_SIZE } from '@word-finder/engine/rules';

import { parseColor, WHITE } from '../drawing/color';
import { mapPremiums, parsePremiumColors } from '../drawing/premiumStyle';
import { fillRectangle } from '../drawing/shapes';
import { createFont, drawText } from '../drawing/text';
import type { Position } from '../position';
import { Random } from '../random';
import type { RenderedImage } from '../renderedImage';
import { renderScreenshot } from '../screenshot/renderScreenshot';
import type { Skin } from '../screenshot/skin';

const FONT = createFont('figtree', 700);
const SCREEN = { x: -0.25, y: -6, width: BOARD_SIZE + 0.5, height: 28.5 };
const RACK_BAR = { ...SCREEN, y: 15.8, height: 2.8 };
const SLOT_SIZE = BOARD_SIZE / RACK_SIZE;
const TILE_COLORS = { body: parseColor('#f6c35c'), ink: parseColor('#3c2810') };

const SKIN: Skin = {
  pageColor: WHITE,
  gapColor: WHITE,
  gapWidth: 0.07,
  squareColor: parseColor('#e6e9ee'),
  squareCornerRadius: 0.16,
  squareShading: 0,
  premiumColors: parsePremiumColors('#559fdb #6cb35e #dd665e #ee9a3c'),
  premiumCornerRadius: 0.16,
  labels: { d: ['DL'], t: ['TL'], D: ['DW'], T: ['TW'] },
  labelColors: mapPremiums(() => WHITE),
  labelFont: FONT,
  labelHeight: 0.29,
  centerEmblem: { shape: 'star', radius: 0.3, tipCount: 5, lineWidth: 0, text: '', font: FONT },
  face: {
    font: FONT,
    letterCenter: { x: -0.05, y: 0.05 },
    letterHeight: 0.5,
    valueCenter: { x: 0.32, y: -0.3 },
    valueHeight: 0.19,
  },
  tileColors: [TILE_COLORS, TILE_COLORS, TILE_COLORS],
  tileSize: 0.95,
  tileCornerRadius: 0.16,
  tileGradient: 0.15,
  tileEdgeHeight: 0.04,
  tileOutlineAlpha: 0,
  letterShadowAlpha: 0,
  tileAlpha: 1,
  tilePattern: 'none',
  joinsTiles: false,
  blankMark: 'noValue',
  accentColor: parseColor('#2f5fb8'),
  scoreBadgeCount: 0,
};

function drawBackground(context: SKRSContext2D): void {
  const drawLabel = (text: string, x: number, y: number, capHeight: number, color: string): void =>
    drawText(context, text, x, y, { font: FONT, color, capHeight });
  fillRectangle(context, SCREEN, 'white');
  fillRectangle(context, { ...SCREEN, height: 4.2 }, '#2f5fb8');
  drawLabel('You', 3.75, -4.7, 0.45, '#cfdcf6');
  drawLabel('68', 3.75, -3.3, 1, 'white');
  drawLabel('Opponent', 11.25, -4.7, 0.45, '#cfdcf6');
  drawLabel('91', 11.25, -3.3, 1, 'white');
  drawLabel('Your turn', 7.5, -0.9, 0.42, '#566074');
  fillRectangle(context, { x: 4.75, y: 19.4, width: 5.5, height: 1.8 }, '#2f5fb8', 0.9);
  drawLabel('Shuffle', 2.2, 20.3, 0.42, '#2f5fb8');
  drawLabel('Play', 7.5, 20.3, 0.52, 'white');
  drawLabel('Swap', 12.8, 20.3, 0.42, '#2f5fb8');
}

/** Renders `position` as a screenshot of a phone game. */
export function renderSampleScreenshot(position: Position): Promise<RenderedImage> {
  const rackSlots = position.rack.map((tile, index) => ({
    x: (index + 0.5) * SLOT_SIZE,
    y: RACK_BAR.y + RACK_BAR.height / 2,
    size: SLOT_SIZE,
    tile,
  }));
  const screenLayout = { screen: SCREEN, rackBar: RACK_BAR, rackSlots, pixelsPerCell: 52 };
  return renderScreenshot(new Random(1), position, { skin: SKIN, screenLayout, drawBackground });
}
