import { expect } from '@playwright/test';

import { test } from '../AppDriver';
import { chooseWordList, generateWordList } from '../flows/wordLists';

test('an imported list is searched after a restart', async ({ app }) => {
  await chooseWordList(app, '\ufeffzzxq\r\nQXZZ a made-up word\r\n\r\nzzxq\r\n');
  await app.tapControl('Import list');
  await app.tapControl('Use this list');

  await app.restartApp();
  await app.openTool('anagram');
  await app.enterText('Letters', 'XQZZ');

  expect((await app.getResults()).map(({ word }) => word)).toEqual(['QXZZ', 'ZZXQ']);
});

test.describe('while a long list compiles', () => {
  test.beforeEach(async ({ app }) => {
    await chooseWordList(app, generateWordList(900_000));
    await app.slowDownCpu();
    await app.tapControl('Import list');
  });

  test('the progress bar advances', async ({ app }) => {
    const progressBar = app.getControl('Building your dictionary', 'progressbar');
    const getPercent = async () => Number(await progressBar.getAttribute('aria-valuenow'));
    const initialPercent = await getPercent();

    await expect.poll(getPercent).toBeGreaterThan(initialPercent);
  });

  test('Cancel adds no dictionary', async ({ app }) => {
    await app.tapControl('Cancel');
    await app.getControl('Import list').waitFor();

    await app.tapControl('Back');

    await expect(app.getControl('Search 30 dictionaries', 'textbox')).toBeVisible();
  });
});
