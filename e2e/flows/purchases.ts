import type { AppDriver } from '../AppDriver';

export async function openPaywall(app: AppDriver) {
  await app.tapControl(app.texts.ads.remove);
}

export async function tapSubscribe(app: AppDriver) {
  await app.tapControl(/\$19\.99/);
}

/** Ends on Home. */
export async function buySubscription(app: AppDriver) {
  await openPaywall(app);
  await tapSubscribe(app);
  await app.getText(app.texts.credits.unlimited).waitFor();
}

export async function tapBuyPack(app: AppDriver) {
  await app.tapControl(/^10 scans/, 'radio');
  await app.tapControl('Buy 10 scans for $1.99');
}
