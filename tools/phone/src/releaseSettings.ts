import assert from 'node:assert/strict';
import { test } from 'node:test';

import appConfig from '../../../apps/mobile/app.json';

const GOOGLE_SAMPLE_PUBLISHER_ID = 'ca-app-pub-3940256099942544';

export function registerReleaseChecks(): void {
  const { serverUrl, sentryDsn, bannerAdUnitIds } = appConfig.buildSettings;
  const adsConfig = appConfig['react-native-google-mobile-ads'];

  test('serverUrl is an HTTPS address outside the reserved .example domain', () => {
    assert.equal(new URL(serverUrl).protocol, 'https:');
    assert.doesNotMatch(new URL(serverUrl).hostname, /\.example$/);
  });

  test('serverUrl has no trailing slash', () => {
    assert.doesNotMatch(serverUrl, /\/$/);
  });

  test('sentryDsn is set', () => {
    assert.match(String(sentryDsn), /^https:\/\/\w+@/);
  });

  test("no AdMob id is one of Google's samples", () => {
    const ids = [adsConfig.android_app_id, adsConfig.ios_app_id, ...Object.values(bannerAdUnitIds)];
    const sampleIds = ids.filter((id) => id.startsWith(GOOGLE_SAMPLE_PUBLISHER_ID));

    assert.deepEqual(sampleIds, []);
  });
}
