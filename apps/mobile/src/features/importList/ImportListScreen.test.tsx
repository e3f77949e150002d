import { act, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl, renderScreen, restartApp } from '../../../test/renderScreen';
import { expectListedWords } from '../../../test/results';
import { createMemoryFileStore } from '../../../test/storage.fake';
import { saveFavorite } from '../../database/favorites';
import { importedListsTable } from '../../database/importedLists';

async function chooseFile(binaryText, { byteCount = binaryText.length } = {}) {
  const storedFiles = new Map();
  const pickedFile = { name: 'club.txt', byteCount, readBase64: async () => btoa(binaryText) };
  const services = await renderScreen('importList', {
    services: {
      documentPicker: { pickTextFile: async () => pickedFile },
      files: createMemoryFileStore(storedFiles),
    },
  });
  await pressControl('Choose a file');
  return { services, storedFiles };
}

async function importAndDeleteList() {
  const { services, storedFiles } = await chooseFile('zo');
  await pressControl('Import list');
  await screen.findByText('club is ready');
  const [{ id }] = await importedListsTable.getRows(services.database);
  await act(() => saveFavorite(services.database, { word: 'ZO', dictionaryId: id, createdAt: 1 }));
  await restartApp(services, 'dictionaryPicker');
  await pressControl('Delete club');
  await pressControl('Delete');
  await waitFor(() => expect(screen.queryByText('club')).not.toBeOnTheScreen());
  return { services, storedFiles };
}

test('searches an imported list after a restart', async () => {
  const { services } = await chooseFile('zo\r\nzos\r\n');
  await pressControl('Import list');
  await pressControl('Use this list');
  await screen.findByText('English · club');

  await restartApp(services, 'wordFinder');
  await enterText('Your rack', 'SOZ');

  await expectListedWords(['ZOS', 'ZO']);
});

test('counts the skipped lines', async () => {
  await chooseFile('zo\n123\nzos');

  await pressControl('Import list');

  expect(await screen.findByText(/We skipped 1 line /)).toBeOnTheScreen();
});

test('names the encoding as the cause of a failure', async () => {
  await chooseFile('caf\xe9\n');

  await pressControl('Import list');

  expect(await screen.findByText(/isn’t UTF-8 text/)).toBeOnTheScreen();
});

test('refuses an oversized file before reading it', async () => {
  await chooseFile('zo', { byteCount: 50_000_000 });

  expect(await screen.findByText(/over 40 MB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import list' })).toBeDisabled();
});

test('leaves no file if the database write fails', async () => {
  const { services, storedFiles } = await chooseFile('zo');
  jest
    .spyOn(services.database.adapter, 'batch')
    .mockRejectedValue(new Error('database or disk is full'));

  await pressControl('Import list');
  await screen.findByText(/Couldn’t read the file or save the list/);

  expect(storedFiles.size).toBe(0);
});

test('leaves no list if the import is cancelled while its file is written', async () => {
  const { services } = await chooseFile('zo');
  let resolveWrite;
  services.files.writeBase64 = () => new Promise((resolve) => (resolveWrite = resolve));
  await pressControl('Import list');
  await waitFor(() => expect(resolveWrite).toBeDefined());

  await pressControl('Cancel');
  await act(async () => resolveWrite());
  await restartApp(services, 'home');

  expect(await importedListsTable.getRows(services.database)).toEqual([]);
});

test('deletes the file of a deleted list', async () => {
  const { storedFiles } = await importAndDeleteList();

  await waitFor(() => expect(storedFiles.size).toBe(0));
});

test('keeps the favorites of a deleted list', async () => {
  const { services } = await importAndDeleteList();

  await restartApp(services, 'history');
  await pressControl('Favorites', 'tab');

  expect(await screen.findByRole('button', { name: /^ZO/ })).toHaveTextContent(
    /English · Tournament/,
  );
});
