import type { AppDriver } from '../AppDriver';
import { findPlays, openEmptyBoard, tapSquare, typeWord } from '../flows/boardCoach';
import { defineScenes } from './defineScenes';

async function typeBoard(app: AppDriver) {
  await openEmptyBoard(app);
  await typeWord(app, 'E8', 'across', 'bronze');
  await typeWord(app, 'H9', 'down', 'ote');
}

async function openPlays(app: AppDriver, rack = 'AEHMRST') {
  await typeBoard(app);
  await findPlays(app, rack);
}

async function tapInPlays(app: AppDriver, ...names: (string | RegExp)[]) {
  await openPlays(app);
  for (const name of names) {
    await app.tapControl(name);
  }
}

async function openSmartest(app: AppDriver, rack: string) {
  await openPlays(app, rack);
  await app.tapControl('Smartest', 'tab');
}

defineScenes([
  { name: 'editor-empty', arrange: openEmptyBoard },
  {
    name: 'editor-typing',
    isMain: true,
    async arrange(app) {
      await openEmptyBoard(app);
      await tapSquare(app, 'E8');
      await app.enterText(app.texts.editor.input, 'bronz');
    },
  },
  {
    name: 'editor-warnings',
    async arrange(app) {
      await typeBoard(app);
      await typeWord(app, 'B3', 'across', 'qxz');
    },
  },
  { name: 'editor-next-turn', arrange: (app) => tapInPlays(app, 'I played this') },
  { name: 'plays', isMain: true, arrange: openPlays },
  {
    name: 'plays-breakdown',
    async arrange(app) {
      await openPlays(app);
      await app.getResultRows().first().click();
    },
  },
  { name: 'plays-smartest', arrange: (app) => openSmartest(app, 'QUVWIS#') },
  { name: 'plays-exchange', arrange: (app) => openSmartest(app, 'UUVVWII') },
  {
    name: 'plays-hints',
    arrange: (app) => tapInPlays(app, 'Hints only', /^The best score/, /^Where it goes/),
  },
  { name: 'plays-unseen-tiles', arrange: (app) => tapInPlays(app, 'Tiles not yet seen') },
  { name: 'plays-none', arrange: (app) => openPlays(app, 'Q') },
  { name: 'plays-empty-rack', arrange: (app) => openPlays(app, '') },
  { name: 'games', arrange: (app) => tapInPlays(app, 'Back', 'Your games') },
  {
    name: 'games-empty',
    async arrange(app) {
      await tapInPlays(app, 'Back', 'Your games');
      await app.swipeLeft(app.getControl(/^BRONZE/));
      await app.tapControl('Delete');
    },
  },
]);
