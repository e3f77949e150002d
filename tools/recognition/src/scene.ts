import {
  LAYOUTS,
  RACK_SIZE,
  RULE_SET_IDS,
  type LanguageCode,
  type Layout,
} from '@word-finder/engine/rules';
import {
  CELL_CENTERS,
  CENTER_CELL_INDEX,
  splitIntoRows,
} from '@word-finder/server/recognition/boardGrid';
import { getLocalScale } from '@word-finder/server/recognition/geometry';

import { createPhotoSetup, photographScreen, renderPhoto } from './photo/renderPhoto';
import { applySensorDefects, openImage } from './photo/sensor';
import { createCells, createTileSampler, type Position } from './position';
import { Random } from './random';
import type { RenderedImage } from './renderedImage';
import { createScreenshotSetup, renderScreenshot } from './screenshot/renderScreenshot';

const KIND_WEIGHTS = { photo: 66, screenshot: 28, screenPhoto: 3, noBoard: 3 };
/** Languages with letters of their own are oversampled. */
const LANGUAGE_WEIGHTS = {
  en: 3,
  es: 4,
  fr: 1,
  de: 3,
  it: 0.5,
  pt: 3,
  ro: 0.5,
  nl: 1,
  no: 1.5,
  sv: 2,
  da: 1.5,
};

export type SceneKind = keyof typeof KIND_WEIGHTS;

export interface Scene extends Omit<RenderedImage, 'image'> {
  kind: SceneKind;
  language: LanguageCode;
  position: Position;
  jpeg: Buffer;
}

function pickLayout(random: Random, kind: SceneKind): Layout {
  if (kind === 'photo' && random.nextBoolean(0.8)) {
    return LAYOUTS.classic;
  }
  if (random.nextBoolean(0.75)) {
    return LAYOUTS[random.pickItem(RULE_SET_IDS)];
  }
  const symbols = [...LAYOUTS.feud.join('')];
  const shuffledSymbols = symbols.map((_, index) =>
    index === CENTER_CELL_INDEX ? '.' : random.pickItem(symbols),
  );
  return splitIntoRows(shuffledSymbols).map((row) => row.join(''));
}

async function renderImage(
  random: Random,
  kind: SceneKind,
  position: Position,
): Promise<RenderedImage> {
  if (kind === 'screenshot') {
    return renderScreenshot(random, position, createScreenshotSetup(random, position));
  }
  const photo =
    kind === 'screenPhoto'
      ? photographScreen(random, await renderImage(random, 'screenshot', position))
      : await renderPhoto(random, position, createPhotoSetup(random, kind === 'photo'));
  const pixelsPerCell = getLocalScale(photo.boardToImage, CELL_CENTERS[CENTER_CELL_INDEX]);
  return { ...photo, image: await applySensorDefects(photo.image, random, pixelsPerCell) };
}

/** Renders the random scene that `seed` determines. `overrides` replace its random choices. */
export async function renderScene(
  seed: number,
  overrides: Partial<Pick<Scene, 'kind' | 'language' | 'position'>> = {},
): Promise<Scene> {
  const random = new Random(seed);
  const kind = overrides.kind ?? random.pickKey(KIND_WEIGHTS);
  const language = overrides.language ?? random.pickKey(LANGUAGE_WEIGHTS);
  const blankRate = random.pickItem(kind === 'photo' ? [0.02, 0.05, 0.1] : [0.03, 0.12, 0.25]);
  const sampleTile = createTileSampler(random, language, blankRate);
  const position = overrides.position ?? {
    layout: pickLayout(random, kind),
    cells: createCells(random, sampleTile),
    rack: Array.from(
      { length: random.nextBoolean(0.65) ? RACK_SIZE : random.nextInteger(0, RACK_SIZE) },
      () => ({ ...sampleTile(), isBlank: random.nextBoolean(0.15) }),
    ),
  };
  const { image, ...geometry } = await renderImage(random, kind, position);
  const jpeg = await openImage(image)
    .jpeg({
      quality: random.nextInteger(50, 96),
      optimiseCoding: false,
      chromaSubsampling: random.pickItem(['4:2:0', '4:4:4']),
    })
    .toBuffer();
  return { ...geometry, kind, language, position, jpeg };
}
