import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { decodeImage } from '@word-finder/server/recognition/imageDecoding';
import { createPyramid, type RgbImage } from '@word-finder/server/recognition/imageWarp';
import sharp from 'sharp';

import { openImage } from './photo/sensor';
import { Random } from './random';
import { renderScene, type SceneKind } from './scene';
import { createCellSamples, createValueSamples } from './trainingSet/cellSamples';
import { createLocatorSample } from './trainingSet/locatorSamples';

/** Writes `images`, which are of one size, stacked from top to bottom. */
async function writeImageStrip(filePath: string, images: readonly RgbImage[]): Promise<void> {
  const pixels = Buffer.concat(images.map((image) => image.pixels));
  await openImage({ pixels, width: images[0].width, height: images[0].height * images.length })
    .jpeg({ quality: 96, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toFile(filePath);
}

async function writeSamples(
  outputDirectory: string,
  seed: number,
  kind?: SceneKind,
): Promise<void> {
  const scene = await renderScene(seed, { kind });
  const random = new Random(-seed);
  const pyramid = createPyramid(await decodeImage(scene.jpeg));
  const samplesByName = {
    cells: createCellSamples(random, scene, pyramid),
    values: createValueSamples(random, scene, pyramid),
    views: [true, true, false].map((isRectified) =>
      createLocatorSample(random, scene, pyramid, isRectified),
    ),
  };

  const basePath = path.join(outputDirectory, String(seed));
  const labels: Record<string, unknown[]> = {};
  for (const [name, samples] of Object.entries(samplesByName)) {
    labels[name] = samples.map((sample) => sample.labels);
    if (samples.length > 0) {
      await writeImageStrip(
        `${basePath}.${name}.jpg`,
        samples.map(({ image }) => image),
      );
    }
  }
  // Training may run at the same time. It lists the JSON files, so each appears last and whole.
  await writeFile(`${basePath}.partial`, JSON.stringify(labels));
  await rename(`${basePath}.partial`, `${basePath}.json`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      output: { type: 'string', default: 'build/scenes' },
      'first-seed': { type: 'string', default: '1' },
      'screenshots-only': { type: 'boolean' },
      count: { type: 'string', default: '12000' },
    },
  });
  const kind = values['screenshots-only'] ? 'screenshot' : undefined;
  sharp.concurrency(1);
  await mkdir(values.output, { recursive: true });
  for (let index = 0; index < Number(values.count); index++) {
    await writeSamples(values.output, Number(values['first-seed']) + index, kind);
  }
}

void main();
