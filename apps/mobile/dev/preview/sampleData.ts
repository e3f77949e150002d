import type { Database } from '../../src/database/createDatabase';
import { writeBatch } from '../../src/database/defineTable';
import { favoritesTable } from '../../src/database/favorites';
import { queriesTable } from '../../src/database/queries';

const QUERY_COUNT = 10_000;
const FAVORITE_COUNT = 1000;
/** The LokiJS adapter fails with thousands of concurrent queries. */
const BATCH_SIZE = 200;
const ROW_INTERVAL_MS = 60 * 60 * 1000;

/** Fills History and Favorites as years of use would. */
export async function saveSampleData(database: Database): Promise<void> {
  const rows = Array.from({ length: QUERY_COUNT }, (_, index) => ({
    id: `sample-${index}`,
    word: `ROW${String(index).replace(/\d/g, (digit) => 'AEILNORSTU'[Number(digit)])}`,
    dictionaryId: 'en-tournament',
    createdAt: Date.now() - index * ROW_INTERVAL_MS,
  }));

  const operations = [
    ...rows.map((row) =>
      queriesTable.prepareSave({ ...row, tool: 'wordFinder', text: row.word, options: {} }),
    ),
    ...rows.slice(0, FAVORITE_COUNT).map((row) => favoritesTable.prepareSave(row)),
  ];
  while (operations.length > 0) {
    await writeBatch(database, () => operations.splice(0, BATCH_SIZE));
  }
}
