import { readdirSync, readFileSync } from 'node:fs';
import { join, sep } from 'node:path';

import { UNCERTAIN_CELL_THRESHOLD } from '@word-finder/contract';
import type { LanguageCode } from '@word-finder/engine/rules';
import { recognizeBoard } from '@word-finder/server/recognition/recognizeBoard';
import { disableOnnxTelemetry } from '@word-finder/server/recognition/telemetry';

import type { DatasetOptions, Evaluation } from './dataset';
import {
  summarizePhotos,
  type PhotoCase,
  type PhotoLabels,
  type PhotoOutput,
} from './photosSummary';

const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|png|webp)$/i;

function formatCells(cells: readonly string[]): string {
  return cells.map((cell) => (cell.length > 1 ? `[${cell}]` : cell || '.')).join('');
}

async function readPhoto(
  directory: string,
  image: string,
  language: LanguageCode,
): Promise<PhotoOutput> {
  const imageBytes = readFileSync(join(directory, image));
  const startTime = performance.now();
  const result = await recognizeBoard(imageBytes, language);
  const durationMs = Math.round(performance.now() - startTime);
  if (result.status === 'refused') {
    return { image, rows: null, rack: null, uncertainCells: [], durationMs };
  }
  const { grid, rack, cellConfidences } = result.board;
  const uncertainCells = cellConfidences.flatMap((confidences, row) =>
    confidences.flatMap((confidence, col) =>
      confidence < UNCERTAIN_CELL_THRESHOLD ? [[row, col]] : [],
    ),
  );
  return {
    image,
    rows: grid.map(formatCells),
    rack: rack && formatCells(rack),
    uncertainCells,
    durationMs,
  };
}

/** Reads each image under `path` and compares it with the JSON file of the same name. */
export async function evaluatePhotos({ path }: DatasetOptions): Promise<Evaluation> {
  disableOnnxTelemetry();
  const images = readdirSync(path, { recursive: true, encoding: 'utf8' })
    .filter((file) => IMAGE_EXTENSION_PATTERN.test(file))
    .map((file) => file.replaceAll(sep, '/'))
    .sort();
  const cases: PhotoCase[] = [];
  for (const image of images) {
    const labelsPath = join(path, image.replace(IMAGE_EXTENSION_PATTERN, '.json'));
    const labels = JSON.parse(readFileSync(labelsPath, 'utf8')) as PhotoLabels;
    cases.push({ labels, output: await readPhoto(path, image, labels.language ?? 'en') });
  }
  return { outputs: cases.map(({ output }) => output), summary: summarizePhotos(cases) };
}
