import { parseArgs } from 'node:util';

import { BLANK, LANGUAGES } from '@word-finder/engine/rules';
import { CENTER_CELL_INDEX } from '@word-finder/server/recognition/boardGrid';
import type { RecognizedBoard } from '@word-finder/server/recognition/recognitionResult';
import { recognizeBoard } from '@word-finder/server/recognition/recognizeBoard';
import { disableOnnxTelemetry } from '@word-finder/server/recognition/telemetry';

import { renderScene, type Scene } from './scene';

/** Far above the seeds of any training set. */
const FIRST_SEED = 1_000_000;

type Check = [metric: string, isCorrect: boolean];

function checkCell(scene: Scene, board: RecognizedBoard, actual: string, index: number): Check[] {
  const tile = scene.position.cells[index];
  if (!tile) {
    const premium = scene.position.layout.join('')[index];
    const checks: Check[] = [['empty cells', actual === '']];
    if (scene.kind === 'screenshot' && premium !== '.' && index !== CENTER_CELL_INDEX) {
      checks.push(['screenshot premium squares', board.layout?.join('')[index] === premium]);
    }
    return checks;
  }
  if (tile.isBlank) {
    return [
      [
        `${scene.kind} blanks`,
        actual === (scene.kind === 'photo' ? '?' : tile.letter.toLowerCase()),
      ],
    ];
  }
  const metric = LANGUAGES.en.letters.includes(tile.letter)
    ? 'tiles A to Z'
    : `extra tiles (${scene.language})`;
  return [[metric, actual === tile.letter]];
}

async function checkScene(scene: Scene): Promise<Check[]> {
  const result = await recognizeBoard(scene.jpeg, scene.language);
  if (scene.kind === 'noBoard') {
    return [['images without a board refused', result.status === 'refused']];
  }
  if (result.status === 'refused') {
    return [['boards accepted', false]];
  }
  const { board } = result;
  const checks = board.grid
    .flat()
    .flatMap((actual, index) => checkCell(scene, board, actual, index));
  if (scene.kind === 'screenshot') {
    const expectedRack = scene.position.rack.map((tile) => (tile.isBlank ? BLANK : tile.letter));
    checks.push(['screenshot racks', String(board.rack ?? []) === String(expectedRack)]);
  }
  return [['boards accepted', true], ...checks];
}

/** Prints the accuracy of `recognizeBoard` on rendered scenes that no model was trained on. */
async function main(): Promise<void> {
  const { values } = parseArgs({ options: { count: { type: 'string', default: '400' } } });
  disableOnnxTelemetry();
  const countsByMetric: Record<string, { correct: number; total: number }> = {};
  for (let index = 0; index < Number(values.count); index++) {
    for (const [metric, isCorrect] of await checkScene(await renderScene(FIRST_SEED + index))) {
      countsByMetric[metric] ??= { correct: 0, total: 0 };
      countsByMetric[metric].correct += Number(isCorrect);
      countsByMetric[metric].total++;
    }
  }
  for (const metric of Object.keys(countsByMetric).sort()) {
    const { correct, total } = countsByMetric[metric];
    console.log(`${metric}: ${correct} of ${total} (${((100 * correct) / total).toFixed(2)}%)`);
  }
}

void main();
