import assert from 'node:assert/strict';
import path from 'node:path';
import { before, test } from 'node:test';

import { createDatabase, type Database } from '../../../apps/mobile/src/database/createDatabase';
import {
  deleteFavorite,
  favoritesTable,
  saveFavorite,
} from '../../../apps/mobile/src/database/favorites';
import { schema } from '../../../apps/mobile/src/database/schema';
import { createSqliteAdapter } from '../../../apps/mobile/src/native/sqliteAdapter';
import { createOutputDirectory } from './appDirectory';

/** better-sqlite3 crashes the process on earlier versions. */
const MIN_NODE_VERSION = 22;

const FAVORITE = { word: 'ÑANDU', dictionaryId: 'es-tournament', createdAt: 1_800_000_000_000 };

async function getFavoriteWords(database: Database): Promise<string[]> {
  return (await favoritesTable.getRows(database)).map(({ word }) => word);
}

/** Under Node, WatermelonDB runs the phone's adapter and SQL through better-sqlite3. */
export function registerSqliteChecks(): void {
  const outputDirectory = createOutputDirectory();

  function openDatabase(fileName: string): Database {
    return createDatabase(createSqliteAdapter(path.join(outputDirectory, fileName)));
  }

  before(() => {
    const nodeVersion = process.versions.node;
    assert.ok(
      parseInt(nodeVersion, 10) >= MIN_NODE_VERSION,
      `Node ${nodeVersion} is unsupported: expected ${MIN_NODE_VERSION} or later.`,
    );
  });

  test('every table accepts a row', async () => {
    const database = openDatabase('tables.db');

    for (const tableName of Object.keys(schema.tables)) {
      await database.write(() => database.get(tableName).create(() => {}));

      assert.equal(await database.get(tableName).query().fetchCount(), 1);
    }
  });

  test('a saved favorite is present after reopening the database', async () => {
    await saveFavorite(openDatabase('saved.db'), FAVORITE);

    assert.deepEqual(await getFavoriteWords(openDatabase('saved.db')), ['ÑANDU']);
  });

  test('a deleted favorite is absent after reopening the database', async () => {
    const database = openDatabase('deleted.db');
    await saveFavorite(database, FAVORITE);

    await deleteFavorite(database, FAVORITE);

    assert.deepEqual(await getFavoriteWords(openDatabase('deleted.db')), []);
  });

  test('a query treats quotes and placeholders in a value as text', async () => {
    const database = openDatabase('quotes.db');
    await saveFavorite(database, FAVORITE);

    await deleteFavorite(database, { ...FAVORITE, word: `?' or "word" != '` });

    assert.deepEqual(await getFavoriteWords(database), ['ÑANDU']);
  });
}
