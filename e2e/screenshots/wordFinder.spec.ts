import type { AppDriver } from '../AppDriver';
import { defineScenes } from './defineScenes';

async function searchRack(app: AppDriver, rack: string) {
  await app.openTool('wordFinder');
  await app.enterText(app.texts.wordFinder.rack, rack);
}

async function addFilter(app: AppDriver, name: string, text: string) {
  await app.tapControl(name);
  await app.enterText(name, text);
  await app.tapControl(app.texts.common.done);
}

defineScenes([
  { name: 'home', isMain: true, arrange: (app) => app.page.waitForLoadState('networkidle') },
  { name: 'finder-first-use', arrange: (app) => app.openTool('wordFinder') },
  {
    name: 'finder-results',
    isMain: true,
    async arrange(app) {
      await searchRack(app, 'QUARTE#');
      await addFilter(app, app.texts.filters.types.startsWith.name, 'Q');
      await app.getControl(app.texts.wordFinder.rack, 'textbox').focus();
      await app.getResults();
    },
  },
  {
    name: 'finder-capped-with-notice',
    async arrange(app) {
      await searchRack(app, 'AEIORSTLNCDPM##X');
      await app.getResults();
    },
  },
  {
    name: 'finder-board-letters',
    async arrange(app) {
      await searchRack(app, 'RETINA#');
      await addFilter(app, 'On board', 'Z');
      await app.getResults();
    },
  },
  {
    name: 'finder-conflict',
    async arrange(app) {
      await searchRack(app, 'QUARTE');
      await addFilter(app, 'Starts with', 'Q');
      await addFilter(app, 'Excludes', 'Q');
      await app.getText('No words found').waitFor();
    },
  },
  {
    name: 'finder-length-filter',
    async arrange(app) {
      await searchRack(app, 'QUARTE#');
      await app.tapControl('Length');
      await app.tapControl('4 letters', 'checkbox');
      await app.tapControl('6 letters', 'checkbox');
    },
  },
  {
    name: 'finder-text-filter',
    isMain: true,
    async arrange(app) {
      await searchRack(app, 'QUARTE#');
      await app.tapControl(app.texts.filters.types.endsWith.name);
      await app.enterText(app.texts.filters.types.endsWith.name, 'ER');
    },
  },
  {
    name: 'finder-loading',
    async arrange(app) {
      await app.page.route('/dictionaries/*.dawg', () => undefined);
      await app.launchApp();
      await searchRack(app, 'QUARTE#');
    },
  },
  {
    name: 'finder-load-failed',
    async arrange(app) {
      await app.page.route('/dictionaries/*.dawg', (route) => route.fulfill({ body: 'truncated' }));
      await app.launchApp();
      await app.openTool('wordFinder');
      await app.getControl('Pick another dictionary').waitFor();
    },
  },
  {
    name: 'word-detail',
    isMain: true,
    async arrange(app) {
      await searchRack(app, 'QUARTE#');
      await app.getResultRows().first().click();
    },
  },
  {
    name: 'word-detail-without-meaning',
    async arrange(app) {
      await app.selectDictionary('Español');
      await app.openTool('anagram');
      await app.enterText('Letters', 'CARRO');
      await app.tapControl(/^CARRO,/);
    },
  },
]);
