import assert from 'node:assert/strict';
import { test } from 'node:test';

import appConfig from '../../../apps/mobile/app.json';

const GOOGLE_SAMPLE_PUBLISHER_ID = 'ca-app-pub-3940256099942544';

export function registerReleaseChecks(): void {
  const { serverUrl, termsUrl, supportEmail, sentryDsn, bannerAdUnitIds } = appConfig.buildSettings;
  const adsConfig = appConfig['react-native-google-mobile-ads'];

  for (const [name, url] of Object.entries({ serverUrl, termsUrl })) {
    test(`${name} is an HTTPS address outside the reserved .example domain`, () => {
      assert.equal(new URL(url).protocol, 'https:');
      assert.doesNotMatch(new URL(url).hostname, /\.example$/);
    });
  }

  test('serverUrl has no trailing slash', () => {
    assert.doesNotMatch(serverUrl, /\/$/);
  });

  test('supportEmail is outside the reserved .example domain', () => {
    assert.doesNotMatch(supportEmail, /\.example$/);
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
