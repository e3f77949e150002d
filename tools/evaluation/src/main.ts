import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import type { DatasetEvaluator } from './dataset';

// The imports are dynamic so that one dataset does not load the models and libraries of another.
const DATASET_LOADERS: Record<string, () => Promise<DatasetEvaluator>> = {
  daily: async () => (await import('./daily')).evaluateDaily,
  photos: async () => (await import('./photos')).evaluatePhotos,
  plays: async () => (await import('./plays')).evaluatePlays,
  requests: async () => (await import('./requests')).evaluateRequests,
  scores: async () => (await import('./scores')).evaluateScores,
};

const USAGE = `Usage: npm run evaluate -- ${Object.keys(DATASET_LOADERS).join('|')} PATH [--words FILE] [--output FILE]`;

async function runEvaluation(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { words: { type: 'string' }, output: { type: 'string' } },
  });
  const [dataset, path] = positionals;
  if (positionals.length !== 2 || !Object.hasOwn(DATASET_LOADERS, dataset)) {
    console.error(USAGE);
    process.exitCode = 2;
    return;
  }

  const evaluateDataset = await DATASET_LOADERS[dataset]();
  const { outputs, summary, hasFailures } = await evaluateDataset({
    path,
    wordsPath: values.words,
  });

  if (values.output !== undefined) {
    writeFileSync(values.output, outputs.map((output) => `${JSON.stringify(output)}\n`).join(''));
  }
  for (const [label, value] of Object.entries(summary)) {
    console.log(`${label}: ${value}`);
  }
  process.exitCode = hasFailures ? 1 : 0;
}

runEvaluation().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
