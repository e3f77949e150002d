import type { AppDriver } from '../AppDriver';
import { openCamera, photographBoard, spendFreeScan, waitForReview } from '../flows/boardCoach';
import { defineScenes } from './defineScenes';

async function failScan(app: AppDriver, status: number, code: string) {
  await app.page.route('/api/scan', (route) =>
    route.fulfill({ status, json: { code, message: '' } }),
  );
  await photographBoard(app);
  await app.getControl('Type the board in instead').waitFor();
}

/** The sample photo reads without doubt, so the response is edited to have some. */
async function reviewScan(app: AppDriver, { hasUnknownBlank = false } = {}) {
  await app.page.route('/api/scan', async (route) => {
    const json = await (await route.fetch()).json();
    json.cellConfidences[5][2] = 0.5;
    json.cellConfidences[10][1] = 0.5;
    json.grid[7][5] = hasUnknownBlank ? '?' : json.grid[7][5];
    await route.fulfill({ json });
  });
  await photographBoard(app);
  await waitForReview(app);
}

async function photographOffline(app: AppDriver) {
  await app.setOffline(true);
  await photographBoard(app);
  await app.getControl('Come back later').waitFor();
}

defineScenes([
  { name: 'camera-permission', arrange: (app) => app.openTool('boardCoach') },
  {
    name: 'camera-denied',
    async arrange(app) {
      await app.setControls({ cameraPermission: 'denied' });
      await openCamera(app);
    },
  },
  {
    name: 'camera-unavailable',
    async arrange(app) {
      await app.setControls({ cameraPermission: 'unavailable' });
      await app.openTool('boardCoach');
    },
  },
  { name: 'camera-framing', isMain: true, arrange: openCamera },
  {
    name: 'scan-reading',
    async arrange(app) {
      await app.page.route('/api/scan', () => undefined);
      await photographBoard(app);
      await app.getControl('Cancel').waitFor();
    },
  },
  {
    name: 'scan-timed-out',
    async arrange(app) {
      await app.page.route('/api/scan', () => undefined);
      await photographBoard(app);
      await app.getControl('Try again').waitFor();
    },
  },
  { name: 'scan-offline', arrange: photographOffline },
  { name: 'scan-busy', arrange: (app) => failScan(app, 429, 'server_busy') },
  { name: 'scan-unreadable', arrange: (app) => failScan(app, 422, 'board_cut_off') },
  { name: 'scan-review', isMain: true, arrange: reviewScan },
  {
    name: 'scan-review-photo',
    async arrange(app) {
      await reviewScan(app);
      await app.tapControl('Your photo', 'tab');
    },
  },
  {
    name: 'scan-square-editor',
    async arrange(app) {
      await reviewScan(app);
      await app.tapControl('Review');
    },
  },
  {
    name: 'scan-unknown-blank',
    async arrange(app) {
      await reviewScan(app, { hasUnknownBlank: true });
      await app.tapControl('Review');
    },
  },
  { name: 'home-scan-used', arrange: spendFreeScan },
  {
    name: 'home-saved-photo',
    async arrange(app) {
      await app.setControls({ adOutcome: 'noFill' });
      await photographOffline(app);
      await app.tapControl('Come back later');
    },
  },
]);
