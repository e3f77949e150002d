import { dropDatabase } from '../../dev/databaseAdministration';
import { createTestDatabase } from '../../test/testDatabase';
import { createLogger } from '../logger';
import { openDatabase } from './database';
import { migrateDatabase } from './migrate';

test('migrates a new database from three connections at once', async () => {
  const databaseUrl = await createTestDatabase();
  const database = openDatabase(databaseUrl, createLogger('silent'));

  try {
    await Promise.all([
      migrateDatabase(database),
      migrateDatabase(database),
      migrateDatabase(database),
    ]);

    expect(await database.selectFrom('installs').selectAll().execute()).toEqual([]);
  } finally {
    await database.destroy();
    await dropDatabase(databaseUrl);
  }
});
