import { expect } from '@playwright/test';

import { test, type AppDriver } from '../AppDriver';
import { findPlays, openEmptyBoard, typeWord } from '../flows/boardCoach';

async function playTurn(app: AppDriver, rack: string) {
  await findPlays(app, rack);
  const [{ word }] = await app.getResults();
  await app.tapControl('I played this');
  await expect(app.getControl(/^Board:/, 'img')).toHaveAccessibleName(new RegExp(word));
}

test.beforeEach(async ({ app }) => {
  await app.setOffline(true);
  await openEmptyBoard(app);
  await typeWord(app, 'E8', 'across', 'bronze');
});

test('a typed game continues after three turns and a restart', async ({ app }) => {
  await typeWord(app, 'H8', 'down', 'note');
  for (const rack of ['AEHMRST', 'DEIOUWY', 'ABCEILP']) {
    await playTurn(app, rack);
  }
  const boardLabel = await app.getControl(/^Board:/, 'img').getAttribute('aria-label');

  await app.restartApp();
  await app.tapControl(/^Continue/);
  await app.tapControl('Edit');
  await findPlays(app, 'AEGINRS');

  await expect(app.getControl(/^Board:/, 'img')).toHaveAccessibleName(String(boardLabel));
  await expect(app.getResultRows()).toHaveCount(10);
});

test('Smartest gives a reason for scoring less', async ({ app }) => {
  await findPlays(app, 'QUVWIS#');

  await app.tapControl('Smartest', 'tab');

  await expect(app.getText(/points? less, but keeps/).first()).toBeVisible();
});

test('hints lead to the play in four steps', async ({ app }) => {
  await app.tapControl('Hints only', 'checkbox');
  await findPlays(app, 'AEHMRST');

  for (const step of [
    /^The best score/,
    /^Where it goes/,
    /^Length and first letter/,
    /^The play/,
  ]) {
    await expect(app.getControl('I played this')).toBeHidden();
    await app.tapControl(step);
  }

  await expect(app.getControl('I played this')).toBeVisible();
});
