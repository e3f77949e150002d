import { createLokiDatabase } from '../../dev/database.fake';
import { createTestGame } from '../../test/games';
import { gamesTable, saveGame } from './games';
import { deleteImportedList } from './importedLists';

test('assigns the games of a deleted list to the replacement dictionary', async () => {
  const database = createLokiDatabase({ isPersistent: false });
  await saveGame(database, createTestGame('AÑO', { dictionaryId: 'list' }));

  await deleteImportedList(database, 'list', 'es-tournament');

  expect(await gamesTable.getRows(database)).toMatchObject([{ dictionaryId: 'es-tournament' }]);
});
