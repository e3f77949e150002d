import type { Controls } from '../../apps/mobile/dev/preview/controls';
import type { AppDriver } from '../AppDriver';
import { buySubscription, openPaywall, tapBuyPack, tapSubscribe } from '../flows/purchases';
import { defineScenes } from './defineScenes';

async function subscribeWithOutcome(app: AppDriver, storeOutcome: Controls['storeOutcome']) {
  await openPaywall(app);
  await app.setControls({ storeOutcome });
  await tapSubscribe(app);
}

async function openAsSubscriber(app: AppDriver, tool: 'ask' | 'wordFinder') {
  await buySubscription(app);
  await app.openTool(tool);
  await app.getText(app.texts.paywall.outcomes.purchased).waitFor({ state: 'hidden' });
}

async function submitRequest(
  app: AppDriver,
  request: string,
  prepareNetwork?: () => Promise<unknown>,
) {
  await openAsSubscriber(app, 'ask');
  await prepareNetwork?.();
  await app.enterText(app.texts.ask.request, request);
  await app.tapControl(app.texts.ask.submit);
}

async function tapMic(app: AppDriver, controls: Partial<Controls>) {
  await openAsSubscriber(app, 'wordFinder');
  await app.setControls(controls);
  await app.tapControl('Voice entry');
}

defineScenes([
  { name: 'paywall', isMain: true, arrange: openPaywall },
  ...(['unresponsive', 'unavailable'] as const).map((storeOutcome) => ({
    name: `paywall-store-${storeOutcome}`,
    async arrange(app: AppDriver) {
      await app.setControls({ storeOutcome });
      await openPaywall(app);
    },
  })),
  {
    name: 'paywall-purchasing',
    async arrange(app) {
      await app.page.route('/api/purchases', () => undefined);
      await openPaywall(app);
      await tapBuyPack(app);
    },
  },
  { name: 'paywall-pending', arrange: (app) => subscribeWithOutcome(app, 'pending') },
  { name: 'paywall-refused', arrange: (app) => subscribeWithOutcome(app, 'refused') },
  {
    name: 'paywall-nothing-to-restore',
    async arrange(app) {
      await openPaywall(app);
      await app.tapControl('Restore purchases');
    },
  },
  {
    name: 'paywall-subscribed',
    async arrange(app) {
      await subscribeWithOutcome(app, 'pending');
      await app.getText(/waiting for approval/).waitFor();
      await app.setControls({ storeOutcome: 'purchased', network: 'offline' });
      await app.setControls({ network: 'online' });
      await app.getText('You have Ultra').waitFor();
    },
  },
  { name: 'home-subscribed', arrange: buySubscription },
  {
    name: 'home-restored',
    async arrange(app) {
      await subscribeWithOutcome(app, 'pending');
      await app.getText(/waiting for approval/).waitFor();
      await app.setControls({ storeOutcome: 'purchased' });
      await app.tapControl('Restore purchases');
    },
  },
  {
    name: 'home-pack-credits',
    async arrange(app) {
      await openPaywall(app);
      await tapBuyPack(app);
    },
  },
  {
    name: 'privacy',
    async arrange(app) {
      await app.tapControl('Settings');
      await app.tapControl('Privacy');
    },
  },
  { name: 'ask-locked', arrange: (app) => app.openTool('ask') },
  { name: 'ask-examples', arrange: (app) => openAsSubscriber(app, 'ask') },
  {
    name: 'ask-results',
    isMain: true,
    arrange: (app) => submitRequest(app, app.texts.ask.examples.ending),
  },
  {
    name: 'ask-no-match',
    arrange: (app) => submitRequest(app, '6-letter words ending in ing with a Q'),
  },
  {
    name: 'ask-partly-understood',
    arrange: (app) => submitRequest(app, 'five letter words starting with Z about giraffes'),
  },
  {
    name: 'ask-not-a-word-search',
    arrange: (app) => submitRequest(app, 'What is the weather today?'),
  },
  {
    name: 'ask-offline',
    arrange: (app) => submitRequest(app, 'Words with Q but no U', () => app.setOffline(true)),
  },
  {
    name: 'ask-waiting',
    arrange: (app) =>
      submitRequest(app, 'Words with Q but no U', () =>
        app.page.route('/api/parse', () => undefined),
      ),
  },
  {
    name: 'ask-filter-editor',
    async arrange(app) {
      await submitRequest(app, '5 letters, second letter R');
      await app.tapControl('Letter 2: R');
    },
  },
  {
    name: 'voice-listening',
    arrange: (app) => tapMic(app, { transcript: 'queue you blank tee ee '.repeat(9) }),
  },
  {
    name: 'voice-nothing-heard',
    async arrange(app) {
      await tapMic(app, { transcript: '' });
      await app.getControl('Try again').waitFor();
    },
  },
  { name: 'voice-denied', arrange: (app) => tapMic(app, { speechPermission: 'denied' }) },
  { name: 'voice-unavailable', arrange: (app) => tapMic(app, { speechPermission: 'unavailable' }) },
]);
