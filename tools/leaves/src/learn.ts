/** `npm run learn -w @word-finder/leave-tools -- [LANGUAGE...]` rewrites the equity tables. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseLanguages, readGameRules } from './gameRules';
import { learnTable } from './learnTable';

const TABLE_DIRECTORY = join(__dirname, '../../../packages/engine/src/board/equity/tables');
const GAME_COUNTS = [100, 100, 200, 1200];

for (const language of parseLanguages(process.argv.slice(2))) {
  const table = learnTable(readGameRules(language), GAME_COUNTS);
  const outputPath = join(TABLE_DIRECTORY, `${language}.json`);
  writeFileSync(outputPath, JSON.stringify(table));
  console.log(`Wrote ${outputPath}`);
}
