import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { OUTPUT_DIRECTORY } from './outputDirectory';

const COLUMN_COUNT = 6;
const SCREENSHOTS_PER_SHEET = 12;
const THUMBNAIL_WIDTH = 320;

/** Joins the screenshots of `variant` into the files `<variant>-<number>.png`. */
async function writeVariantSheets(variant: string) {
  const directory = path.join(OUTPUT_DIRECTORY, variant);
  const thumbnails = await Promise.all(
    readdirSync(directory).map((fileName) =>
      sharp(path.join(directory, fileName)).resize(THUMBNAIL_WIDTH).toBuffer(),
    ),
  );
  const sheetCount = Math.ceil(thumbnails.length / SCREENSHOTS_PER_SHEET);
  const getSheetStart = (index: number) => Math.round((index * thumbnails.length) / sheetCount);

  for (let index = 0; index < sheetCount; index++) {
    const images = thumbnails.slice(getSheetStart(index), getSheetStart(index + 1));
    if (images.length > 1) {
      await sharp(images, { join: { across: COLUMN_COUNT, shim: 12, background: '#888' } }).toFile(
        path.join(OUTPUT_DIRECTORY, `${variant}-${index + 1}.png`),
      );
    }
  }
}

const entries = existsSync(OUTPUT_DIRECTORY)
  ? readdirSync(OUTPUT_DIRECTORY, { withFileTypes: true })
  : [];
void Promise.all(
  entries.filter((entry) => entry.isDirectory()).map(({ name }) => writeVariantSheets(name)),
);
