import path from 'node:path';

import { expect } from '@playwright/test';

import { test } from '../AppDriver';
import {
  findPlays,
  openCamera,
  photographBoard,
  SAMPLE_DIRECTORY,
  spendFreeScan,
  waitForReview,
} from '../flows/boardCoach';
import { openPaywall, tapBuyPack } from '../flows/purchases';

test('acceptance 6: the first scan of a day succeeds and the second opens the Paywall', async ({
  app,
}) => {
  await photographBoard(app);
  await expect(app.getControl(/GARDEN, E8 across/, 'img')).toBeVisible();
  await findPlays(app, 'AEHMRST');
  await expect(app.getResultRows()).toHaveCount(10);

  await app.restartApp();
  await app.openTool('boardCoach');
  await app.tapControl('Take photo');

  await expect(app.getText('Unlimited board scans')).toBeVisible();
});

test('acceptance 7: a failed analysis leaves the free scan available', async ({ app, page }) => {
  const imageWithoutBoard = await page.screenshot();
  await openCamera(app);

  await app.chooseFile('Photos', {
    name: 'home.png',
    mimeType: 'image/png',
    buffer: imageWithoutBoard,
  });
  await expect(app.getText('We couldn’t find a board')).toBeVisible();
  await app.tapControl('Use another photo');

  await expect(app.getText('1 free scan')).toBeVisible();
  await app.tapControl('Take photo');
  await waitForReview(app);
});

test('a charged scan whose response is lost is refunded', async ({ app, page }) => {
  await page.route('/api/scan', async (route) => {
    await route.fetch();
    await route.abort();
  });
  const cancelResponse = page.waitForResponse('/api/scan/cancel');

  await photographBoard(app);

  expect(await (await cancelResponse).json()).toMatchObject({
    balance: { freeScanAvailable: true },
  });
});

test('acceptance 8: a 10-scan pack shows 10 scans, and one scan leaves 9', async ({ app }) => {
  await spendFreeScan(app);
  await openPaywall(app);
  await tapBuyPack(app);
  await expect(app.getControl(/^Board Coach 10 scans/)).toBeVisible();

  await app.openTool('boardCoach');
  await app.tapControl('Take photo');
  await waitForReview(app);
  await app.restartApp();

  await expect(app.getText('9 scans')).toBeVisible();
});

test("a screenshot's rack and rule set are applied", async ({ app }) => {
  await app.openTool('boardCoach');

  await app.chooseFile('Photos', path.join(SAMPLE_DIRECTORY, 'game-screenshot.jpg'));

  await expect(app.getControl('Your rack', 'textbox')).toHaveValue('AEINRST');
  await expect(app.getControl('Rule set: Friends')).toBeVisible();
});

test('a photo taken offline is read when the connection returns', async ({ app }) => {
  await app.setOffline(true);
  await photographBoard(app);
  await expect(app.getText('Needs connection — your photo is saved')).toBeVisible();

  await app.setOffline(false);

  await expect(app.getControl(/GARDEN, E8 across/, 'img')).toBeVisible();
});
