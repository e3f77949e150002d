import { expect } from '@playwright/test';

import { test } from '../AppDriver';

test.describe('acceptance 5: offline', () => {
  test.beforeEach(async ({ app }) => {
    await app.setOffline(true);
    await app.launchApp();
  });

  test('Anagram finds SILENT in LISTEN', async ({ app }) => {
    await app.openTool('anagram');

    await app.enterText('Letters', 'LISTEN');

    await expect(app.getControl(/^SILENT, Anagram/)).toBeVisible();
  });

  test('Verifier accepts ZYZZYVA', async ({ app }) => {
    await app.openTool('verifier');

    await app.enterText('Words to check', 'ZYZZYVA');

    await expect(app.getText('Valid')).toBeVisible();
  });
});

test('acceptance 11: Spanish accepts ÑANDÚ and scores it with Spanish values', async ({ app }) => {
  await app.selectDictionary('Español');
  await app.openTool('verifier');

  await app.enterText('Words to check', 'ÑANDÚ');

  await expect(app.getText('Valid')).toBeVisible();
  await expect(app.getText('Español · Tournament · 13 points')).toBeVisible();
});

test('Crossword announces the cap above a long list', async ({ app }) => {
  await app.openTool('crossword');

  await app.enterText('Pattern', 'S??????');

  await expect(app.getText(/^Only the first 2,000 are shown/)).toBeInViewport();
});

test('Honeycomb hints reveal one word at a time', async ({ app }) => {
  await app.openTool('honeycomb');
  await app.tapControl('Hints only', 'tab');
  await app.enterText('Seven letters, centre first', 'LAPINTF');

  await app.tapControl(/^PL × /);

  await expect(app.getControl(/^PL[A-Z]+$/)).toHaveCount(1);
  await expect(app.getResultRows()).toHaveCount(0);
});
