import { expect } from '@playwright/test';

import { test, type AppDriver } from '../AppDriver';
import { buySubscription, openPaywall, tapBuyPack } from '../flows/purchases';

async function askAsSubscriber(app: AppDriver, request: string) {
  await buySubscription(app);
  await app.openTool('ask');
  await app.enterText('Describe the words you need', request);
  await app.tapControl('Search');
}

test.describe('acceptance 9: the mic', () => {
  test('opens the Paywall for a non-subscriber', async ({ app }) => {
    await app.openTool('wordFinder');

    await app.tapControl('Voice entry');

    await expect(app.getText('Unlimited board scans')).toBeVisible();
  });

  test('fills the field for a subscriber who is offline', async ({ app }) => {
    await buySubscription(app);
    await app.setOffline(true);
    await app.restartApp();
    await app.openTool('wordFinder');

    await app.setControls({ transcript: 'queue you blank tee ee' });
    await app.tapControl('Voice entry');

    await expect(app.getControl('Your rack', 'textbox')).toHaveValue('QU#TE');
  });
});

test('acceptance 10: a subscription removes the ad from Home', async ({ app }) => {
  await expect(app.getText('Ad')).toBeVisible();

  await buySubscription(app);

  await expect(app.getText('Ad')).toBeHidden();
});

test('a purchase that could not reach the server is delivered once at the next launch', async ({
  app,
  page,
}) => {
  await page.route('/api/purchases', (route) => route.abort());
  await openPaywall(app);
  await tapBuyPack(app);
  await expect(app.getText(/^Your payment went through/)).toBeVisible();

  await page.unroute('/api/purchases');
  await app.restartApp();
  await app.restartApp();

  await expect(app.getText('1 free + 10')).toBeVisible();
});

test('Restore returns a subscription to a new install', async ({ app, page }) => {
  await buySubscription(app);
  await page.evaluate(() => localStorage.removeItem('installId'));
  await app.restartApp();

  await openPaywall(app);
  await app.tapControl('Restore purchases');

  await expect(app.getText('Unlimited')).toBeVisible();
});

test('Ask lists the words for a request', async ({ app }) => {
  await askAsSubscriber(app, '6-letter words ending in ing with a K');

  const words = (await app.getResults()).map(({ word }) => word);

  expect(words.filter((word) => !/^(?=.*K)...ING$/.test(word))).toEqual([]);
});

test('Ask says when a request has no match', async ({ app }) => {
  await askAsSubscriber(app, '6-letter words ending in ing with a Q');

  await expect(app.getText('No words found')).toBeVisible();
});
