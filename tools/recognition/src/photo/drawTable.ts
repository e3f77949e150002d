import type { SKRSContext2D } from '@napi-rs/canvas';

import {
  BLACK,
  createRandomColor,
  formatColor,
  pickColor,
  pickInkColor,
  WHITE,
} from '../drawing/color';
import { createSquare, drawAt, fillRectangle, type Rectangle } from '../drawing/shapes';
import { createRandomText, drawLines, pickFont } from '../drawing/text';
import { drawGrain, drawSpeckles, pickPoint } from '../drawing/textures';
import type { Random } from '../random';

const TABLE_PALETTE = '#8a6040 #c09868 #503020 #e8e4dc #181818 #807870 #b8a898';

/** Draws a regular pattern of squares, like a tablecloth, a tiled floor or a keyboard. */
function drawChecks(context: SKRSContext2D, random: Random, area: Rectangle): void {
  const pitch = random.nextLogUniform(0.7, 3);
  const size = pitch * random.nextFloat(0.4, 0.95);
  context.fillStyle = formatColor(createRandomColor(random), random.nextFloat(0.2, 1));
  for (let y = area.y; y < area.y + area.height; y += pitch) {
    for (let x = area.x; x < area.x + area.width; x += pitch) {
      context.fillRect(x, y, size, size);
    }
  }
}

/** Draws a box, a cup or a sheet of paper centred on the origin. */
function drawObject(context: SKRSContext2D, random: Random): void {
  const color = createRandomColor(random);
  const [width, height] = [random.nextFloat(1, 9), random.nextFloat(1, 9)];
  const bounds = { x: -width / 2, y: -height / 2, width, height };
  fillRectangle(context, bounds, formatColor(color), random.pickItem([0, 0.3, 4]));
  if (random.nextBoolean(0.3)) {
    const lines = Array.from({ length: 6 }, () => createRandomText(random, 12));
    drawLines(context, lines, {
      font: pickFont(random),
      color: formatColor(pickInkColor(random, color)),
      capHeight: height / 10,
      maxWidth: width,
    });
  } else if (random.nextBoolean(0.2)) {
    drawChecks(context, random, createSquare(width));
  }
}

export function drawTable(context: SKRSContext2D, random: Random, area: Rectangle): void {
  const color = random.nextBoolean(0.7)
    ? pickColor(random, TABLE_PALETTE)
    : createRandomColor(random);
  fillRectangle(context, area, formatColor(color));
  const surface = random.pickKey({ plain: 3, wood: 4, carpet: 2, checks: 1.5 });
  for (const markColor of [BLACK, WHITE]) {
    if (surface === 'wood') {
      drawGrain(context, random, area, {
        color: markColor,
        maxAlpha: 0.2,
        markCount: 40,
        maxMarkSize: 0.25,
      });
    } else if (surface === 'carpet') {
      drawSpeckles(context, random, area, {
        color: markColor,
        maxAlpha: 0.35,
        markCount: 1200,
        maxMarkSize: 0.4,
      });
    }
  }
  if (surface === 'checks') {
    drawChecks(context, random, area);
  }
  for (let count = random.nextInteger(0, 7); count > 0; count--) {
    drawAt(context, { ...pickPoint(random, area), radians: random.nextAngle() }, () =>
      drawObject(context, random),
    );
  }
}
