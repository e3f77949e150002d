import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getRuleSet } from '@word-finder/engine/rules';

import { openImage } from './photo/sensor';
import { createPosition, type SampleGame } from './samples/sampleGame';
import { renderSamplePhoto } from './samples/samplePhoto';
import { renderSampleScreenshot } from './samples/sampleScreenshot';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../../apps/mobile/dev/samples');
const SAMPLES = [
  { fileName: 'board-photo.jpg', ruleSetId: 'classic', render: renderSamplePhoto },
  { fileName: 'game-screenshot.jpg', ruleSetId: 'friends', render: renderSampleScreenshot },
] as const;

/** Renders the preview's sample images from the games in their directory's samples.json. */
async function main(): Promise<void> {
  const gamesText = await readFile(path.join(SAMPLE_DIRECTORY, 'samples.json'), 'utf8');
  const games = JSON.parse(gamesText) as Record<string, SampleGame>;
  for (const { fileName, ruleSetId, render } of SAMPLES) {
    const { image } = await render(createPosition(games[fileName], getRuleSet(ruleSetId, 'en')));
    await openImage(image)
      .jpeg({ quality: 82, mozjpeg: true })
      .toFile(path.join(SAMPLE_DIRECTORY, fileName));
  }
}

void main();
