import type { SKRSContext2D } from '@napi-rs/canvas';
import { BOARD_SIZE } from '@word-finder/engine/rules';

import {
  BLACK,
  createRandomColor,
  formatColor,
  pickInkColor,
  WHITE,
  type Color,
} from '../drawing/color';
import { drawCoordinates } from '../drawing/coordinates';
import {
  createSquare,
  drawAt,
  fillCircle,
  fillRectangle,
  strokeLine,
  strokeRectangle,
} from '../drawing/shapes';
import { createRandomText, drawText, pickFont } from '../drawing/text';
import { drawGrain, drawSpeckles, pickPoint } from '../drawing/textures';
import type { Random } from '../random';

const HALF_SIZE = BOARD_SIZE / 2;
const BOARD_CENTER = { x: HALF_SIZE, y: HALF_SIZE };

/** Draws large letters along the x axis. Some editions print them as tiles beside the grid. */
function drawTitle(
  context: SKRSContext2D,
  random: Random,
  background: Color,
  margin: number,
): void {
  const size = Math.min(0.9 * margin, random.nextFloat(0.7, 1.5));
  const pitch = random.nextBoolean(0.3) ? 1 : size * random.nextFloat(0.8, 1.5);
  const boxColor = random.nextBoolean(0.3)
    ? random.pickItem([WHITE, createRandomColor(random)])
    : null;
  const style = {
    font: pickFont(random),
    color: formatColor(pickInkColor(random, boxColor ?? background)),
    capHeight: 0.6 * size,
  };
  const startX = random.nextInteger(-7, -2);
  for (const [index, letter] of [...createRandomText(random, 8)].entries()) {
    if (boxColor) {
      fillRectangle(
        context,
        createSquare(0.95 * size, startX + index * pitch),
        formatColor(boxColor),
      );
    }
    drawText(context, letter, startX + index * pitch, 0, style);
  }
}

function drawSmallPrint(
  context: SKRSContext2D,
  random: Random,
  background: Color,
  margin: number,
): void {
  const style = {
    font: pickFont(random),
    color: formatColor(pickInkColor(random, background)),
    capHeight: 0.13,
  };
  const x = random.nextFloat(-5, 5);
  for (let y = -0.3 * margin; y < 0.35 * margin; y += 0.25) {
    drawText(context, createRandomText(random, 24), x, y, style);
  }
}

/** Draws the board around its grid. */
export function drawFrame(context: SKRSContext2D, random: Random, color: Color): void {
  const commonMargin = random.nextLogUniform(0.15, 1.8);
  const margins = [0, 1, 2, 3].map(() =>
    random.nextBoolean(0.7) ? commonMargin : random.nextFloat(0.8, 3),
  );
  const [top, right, bottom, left] = margins;
  const frame = {
    x: -left,
    y: -top,
    width: BOARD_SIZE + left + right,
    height: BOARD_SIZE + top + bottom,
  };
  const cornerRadius = random.nextBoolean(0.7) ? 0.05 : commonMargin;

  if (random.nextBoolean(0.15)) {
    fillCircle(
      context,
      BOARD_CENTER,
      random.nextFloat(11, 13),
      formatColor(createRandomColor(random)),
    );
  }
  fillRectangle(
    context,
    { ...frame, x: frame.x + random.nextGaussian(0.15), y: frame.y + random.nextGaussian(0.15) },
    formatColor(BLACK, 0.4),
    cornerRadius,
  );
  fillRectangle(context, frame, formatColor(color), cornerRadius);
  if (random.nextBoolean()) {
    strokeRectangle(
      context,
      frame,
      formatColor(createRandomColor(random)),
      random.nextFloat(0.05, 0.3),
      cornerRadius,
    );
  }
  if (random.nextBoolean(0.3)) {
    const size = BOARD_SIZE + random.nextFloat(0.3, 1.6) * commonMargin;
    fillRectangle(
      context,
      createSquare(size, HALF_SIZE, HALF_SIZE),
      formatColor(createRandomColor(random)),
    );
  }
  if (commonMargin > 0.4 && random.nextBoolean(0.5)) {
    const style = {
      font: pickFont(random),
      color: formatColor(pickInkColor(random, color)),
      capHeight: random.nextFloat(0.18, 0.36),
    };
    const distance = Math.min(0.5, commonMargin / 2);
    drawCoordinates(context, -distance, style);
    drawCoordinates(context, BOARD_SIZE + distance, style);
  }
  for (const [side, margin] of margins.entries()) {
    drawAt(context, { ...BOARD_CENTER, radians: (side * Math.PI) / 2 }, () => {
      context.translate(0, -HALF_SIZE - 0.55 * margin);
      context.rotate(random.pickItem([0, Math.PI]));
      if (margin > 0.6 && random.nextBoolean(0.6)) {
        drawTitle(context, random, color, margin);
      }
      if (margin > 0.6 && random.nextBoolean(0.3)) {
        drawSmallPrint(context, random, color, margin);
      }
    });
  }
}

/** Draws reflections, fold lines, wood grain and dirt over the grid. */
export function drawWear(context: SKRSContext2D, random: Random): void {
  const grid = createSquare(BOARD_SIZE, HALF_SIZE, HALF_SIZE);
  if (random.nextBoolean(0.2)) {
    const { x, y } = pickPoint(random, grid);
    const reflection = context.createRadialGradient(x, y, 0, x, y, random.nextFloat(1.5, 7));
    reflection.addColorStop(0, formatColor(WHITE, random.nextFloat(0.4, 1)));
    reflection.addColorStop(1, formatColor(WHITE, 0));
    fillRectangle(context, grid, reflection);
  }
  for (const radians of [0, Math.PI / 2]) {
    if (random.nextBoolean(0.4)) {
      const color = formatColor(random.pickItem([BLACK, BLACK, WHITE]), random.nextFloat(0.2, 0.8));
      const x = random.nextBoolean() ? 0 : random.nextFloat(-1.5, 1.5);
      drawAt(context, { ...BOARD_CENTER, radians }, () =>
        strokeLine(
          context,
          { x, y: -HALF_SIZE },
          { x, y: HALF_SIZE },
          color,
          random.nextFloat(0.02, 0.08),
        ),
      );
    }
  }
  if (random.nextBoolean(0.15)) {
    drawGrain(context, random, grid, {
      color: [70, 40, 10],
      maxAlpha: 0.15,
      markCount: 120,
      maxMarkSize: 0.12,
    });
  }
  if (random.nextBoolean(0.3)) {
    drawSpeckles(context, random, grid, {
      color: random.pickItem([BLACK, WHITE]),
      maxAlpha: 0.4,
      markCount: random.nextInteger(20, 400),
      maxMarkSize: 0.1,
    });
  }
}
