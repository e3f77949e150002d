import { expect } from '@playwright/test';

import { test } from '../AppDriver';

test.beforeEach(({ app }) => app.openTool('wordFinder'));

test('acceptance 1: a blank completes QUIET, in a list sorted by score', async ({ app }) => {
  await app.enterText('Your rack', 'QU#TE');

  const row = app.getControl(/^QUIET, .*13 points, blank for I$/);
  await expect(row.getByText('I', { exact: true })).toHaveCSS('text-decoration-line', 'underline');
  const scores = (await app.getResults()).map(({ score }) => score);
  expect(scores).toEqual([...scores].sort((first, second) => second - first));
});

test('acceptance 2: a pattern limits the length and the first letter', async ({ app, page }) => {
  // The viewport is tall enough for the list to render every result.
  await page.setViewportSize({ width: 390, height: 9000 });
  await app.tapControl('Pattern');
  await app.enterText('Pattern', 'S????');
  await app.tapControl('Done');
  await app.enterText('Your rack', 'AERTS#');

  const wordCount = parseInt(await app.getText(/^\d{2,3} words$/).innerText());
  await expect(app.getResultRows()).toHaveCount(wordCount);
  const words = (await app.getResults()).map(({ word }) => word);
  expect(words.filter((word) => !/^S....$/.test(word))).toEqual([]);
});

test('typing follows a tap on the tiles', async ({ app, page }) => {
  await app.enterText('Your rack', 'QUI');
  await app.getControl('Your rack', 'textbox').blur();

  await app.getControl('Your rack', 'textbox').click({ position: { x: 20, y: 20 } });
  await page.keyboard.type('z');

  await expect(app.getControl(/^QUIZ, .*22 points/)).toBeVisible();
});

for (const delay of [10, 30, 60, 100]) {
  test(`results follow keys that are typed ${delay} ms apart`, async ({ app }) => {
    await app.getControl('Your rack', 'textbox').pressSequentially('AEIORSTLNCDPM##', { delay });

    await expect(app.getText('Top 2,000 words')).toBeVisible();
  });
}
