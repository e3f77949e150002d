import { expect } from '@playwright/test';

import { test, type AppDriver } from '../AppDriver';

async function restartAtFavorites(app: AppDriver) {
  await app.restartApp();
  await app.tapControl('Your words');
  await app.tapControl('Favorites', 'tab');
}

test('acceptance 12: a favorite that was swiped away is gone after a restart', async ({ app }) => {
  await app.openTool('wordFinder');
  await app.enterText('Your rack', 'QUARTZ');
  await app.tapControl(/^QUARTZ,/);
  await app.tapControl('Add to favorites');
  await restartAtFavorites(app);

  await app.swipeLeft(app.getControl(/^QUARTZ/));
  await app.tapControl('Delete');
  await restartAtFavorites(app);

  await expect(app.getText('No favorites yet')).toBeVisible();
});
