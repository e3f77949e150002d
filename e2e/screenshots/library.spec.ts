import type { AppDriver } from '../AppDriver';
import { chooseWordList, generateWordList, openImport } from '../flows/wordLists';
import { defineScenes } from './defineScenes';

async function openSavedWords(app: AppDriver, tab: 'queries' | 'favorites', words: string[]) {
  const { texts } = app;
  for (const word of words) {
    await app.openTool('wordFinder');
    await app.enterText(texts.wordFinder.rack, word);
    await app.getResultRows().first().click();
    await app.tapControl(texts.wordDetail.addFavorite);
    await app.tapControl(texts.common.close);
    await app.tapControl(texts.common.back);
  }
  await app.tapControl(texts.history.title);
  await app.tapControl(texts.history[tab].tab, 'tab');
}

async function swipeFavorite(app: AppDriver) {
  await openSavedWords(app, 'favorites', ['QUARTZ', 'JINXED']);
  await app.swipeLeft(app.getControl(/^JINXED/));
}

async function openSettingsRow(app: AppDriver, name: RegExp) {
  await app.tapControl('Settings');
  await app.tapControl(name);
}

async function importWordList(app: AppDriver, content: string | Buffer) {
  await chooseWordList(app, content);
  await app.tapControl('Import list');
}

defineScenes([
  { name: 'history-empty', arrange: (app) => openSavedWords(app, 'queries', []) },
  {
    name: 'history-list',
    isMain: true,
    arrange: (app) => openSavedWords(app, 'queries', ['QUARTE#', 'RETINAS']),
  },
  { name: 'favorites-empty', arrange: (app) => openSavedWords(app, 'favorites', []) },
  { name: 'favorites-swiped', arrange: swipeFavorite },
  {
    name: 'favorites-undo',
    async arrange(app) {
      await swipeFavorite(app);
      await app.getControl('Delete').first().click();
    },
  },
  {
    name: 'favorites-confirm-clear',
    async arrange(app) {
      await openSavedWords(app, 'favorites', ['QUARTZ']);
      await app.tapControl('Clear all');
    },
  },
  { name: 'picker', isMain: true, arrange: (app) => app.openDictionaryPicker() },
  {
    name: 'picker-no-match',
    async arrange(app) {
      await app.openDictionaryPicker();
      await app.enterText(/^Search/, 'Klingon');
    },
  },
  { name: 'import-start', arrange: openImport },
  { name: 'import-form', arrange: (app) => chooseWordList(app, 'aa') },
  {
    name: 'import-progress',
    async arrange(app) {
      await chooseWordList(app, generateWordList(900_000));
      await app.slowDownCpu();
      await app.tapControl('Import list');
    },
  },
  { name: 'import-failed', arrange: (app) => importWordList(app, Buffer.from('café\n', 'latin1')) },
  {
    name: 'import-done',
    async arrange(app) {
      await importWordList(app, `${generateWordList(2500)}\n42`);
      await app.getControl('Use this list').waitFor();
    },
  },
  {
    name: 'picker-with-imported-list',
    async arrange(app) {
      await importWordList(app, generateWordList(2500));
      await app.tapControl('Use this list');
      await app.openDictionaryPicker();
    },
  },
  { name: 'settings', isMain: true, arrange: (app) => app.tapControl(app.texts.settings.title) },
  { name: 'settings-rule-set', arrange: (app) => openSettingsRow(app, /^Rule set/) },
  { name: 'settings-language', arrange: (app) => openSettingsRow(app, /^App language/) },
  { name: 'licenses', arrange: (app) => openSettingsRow(app, /^Licences/) },
  {
    name: 'licenses-notice',
    async arrange(app) {
      await openSettingsRow(app, /^Licences/);
      await app
        .getControl(/^SCOWL/)
        .first()
        .click();
    },
  },
  {
    name: 'error-boundary',
    async arrange(app) {
      // Folding calls `normalize` while Word Finder renders.
      await app.page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));
      await app.openTool('wordFinder');
      await app.enterText('Your rack', 'é');
      await app.getControl('Restart').waitFor();
    },
  },
]);
