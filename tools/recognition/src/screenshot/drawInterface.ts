import type { SKRSContext2D } from '@napi-rs/canvas';
import { BOARD_SIZE } from '@word-finder/engine/rules';

import { createRandomColor, formatColor, pickInkColor, type Color } from '../drawing/color';
import { drawCoordinates } from '../drawing/coordinates';
import { createEmblem, drawEmblem } from '../drawing/emblem';
import { drawAt, fillRectangle, type Rectangle } from '../drawing/shapes';
import { createRandomText, drawText, pickFont } from '../drawing/text';
import type { Random } from '../random';
import type { ScreenLayout } from './screenLayout';

/** Draws a row of buttons, icons or text in `bar`. */
function drawBar(context: SKRSContext2D, random: Random, bar: Rectangle, pageColor: Color): void {
  const barColor = random.nextBoolean() ? pageColor : createRandomColor(random);
  const buttonColor = random.nextBoolean() ? barColor : createRandomColor(random);
  const color = formatColor(pickInkColor(random, buttonColor));
  const font = pickFont(random);
  const itemCount = random.nextInteger(0, 6);
  const cornerRadius = random.pickItem([0.1, 0.3, 1]);
  fillRectangle(context, bar, formatColor(barColor));
  for (let index = 0; index < itemCount; index++) {
    const width = Math.min(0.9 * (bar.width / itemCount), random.nextFloat(1.5, 6));
    const height = 0.7 * bar.height;
    drawAt(
      context,
      { x: bar.x + ((index + 0.5) * bar.width) / itemCount, y: bar.y + bar.height / 2 },
      () => {
        fillRectangle(
          context,
          { x: -width / 2, y: -height / 2, width, height },
          formatColor(buttonColor),
          cornerRadius,
        );
        const text = createRandomText(random, random.nextInteger(3, 9));
        if (random.nextBoolean()) {
          drawAt(context, { x: 0, y: -0.15 * height, size: 0.8 * height }, () =>
            drawEmblem(context, createEmblem(random), color),
          );
          drawText(context, text.toLowerCase(), 0, 0.35 * height, {
            font,
            color,
            capHeight: 0.16 * height,
            maxWidth: width,
          });
        } else {
          const label = random.nextBoolean(0.7) ? text : String(random.nextInteger(0, 400));
          drawText(context, label, 0, 0, {
            font,
            color,
            capHeight: 0.35 * height,
            maxWidth: 0.9 * width,
          });
        }
      },
    );
  }
}

/** Draws a game app's controls around the board and the rack. */
export function drawInterface(
  context: SKRSContext2D,
  random: Random,
  { screen, rackBar }: ScreenLayout,
  pageColor: Color,
): void {
  fillRectangle(context, screen, formatColor(pageColor));
  let y = screen.y;
  while (y < screen.y + screen.height) {
    const height = random.nextFloat(1, 3);
    if (random.nextBoolean(0.65) && (y < 0 || y + height > BOARD_SIZE || screen.x < -1)) {
      drawBar(context, random, { ...screen, y, height }, pageColor);
    }
    y += height;
  }
  fillRectangle(
    context,
    rackBar,
    formatColor(random.nextBoolean(0.6) ? pageColor : createRandomColor(random)),
  );
  if (screen.x < -0.6 && random.nextBoolean(0.6)) {
    drawCoordinates(context, -0.4, {
      font: pickFont(random),
      color: formatColor(pickInkColor(random, pageColor)),
      capHeight: random.nextFloat(0.2, 0.4),
    });
  }
}
