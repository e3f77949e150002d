import { Platform } from 'react-native';

import { buildSettings } from '../../app.json';
import { readBuildSettings } from './buildSettings';

afterEach(() => jest.restoreAllMocks());

test('a release build uses serverUrl', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);

  expect(readBuildSettings().serverUrl).toBe(buildSettings.serverUrl);
});

test('a debug build uses debugServerUrl', () => {
  expect(readBuildSettings().serverUrl).toBe(buildSettings.debugServerUrl);
});

test('rejects a serverUrl without HTTPS', () => {
  jest.replaceProperty(buildSettings, 'serverUrl', 'http://localhost:3000');

  expect(readBuildSettings).toThrow('serverUrl');
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.replaceProperty(buildSettings, 'bannerAdUnitIds', {
      android: 'android-unit',
      ios: 'ios-unit',
    });
  });

  test('a release build uses the configured ad unit', () => {
    jest.replaceProperty(globalThis, '__DEV__', false);

    expect(readBuildSettings().bannerAdUnitId).toBe(`${platform}-unit`);
  });

  test("a debug build uses Google's test ad unit", () => {
    expect(readBuildSettings().bannerAdUnitId).toMatch(/^ca-app-pub-3940256099942544\//);
  });
});
