import { NativeModules } from 'react-native';

const mockRecordLoad = jest.fn();

jest.mock('@sentry/react-native', () => mockRecordLoad('Sentry'));
jest.mock('react-native-google-mobile-ads', () => mockRecordLoad('Google Mobile Ads'));
jest.mock('react-native-vision-camera', () => mockRecordLoad('VisionCamera'));

test('constructing the ads does not load the ad SDK', async () => {
  NativeModules.AdPrivacy = {};
  const { createAds } = await import('./ads');

  createAds('banner-unit');
  await new Promise(setImmediate);

  expect(mockRecordLoad).not.toHaveBeenCalledWith('Google Mobile Ads');
});

test('constructing the camera does not load VisionCamera', async () => {
  const { createCamera } = await import('./camera');

  createCamera();
  await new Promise(setImmediate);

  expect(mockRecordLoad).not.toHaveBeenCalledWith('VisionCamera');
});

test('reporting an error without opt-in does not load Sentry', async () => {
  const { createCrashReporter } = await import('./crashReporter');
  const reporter = createCrashReporter({
    sentryDsn: 'https://key@localhost/1',
    appVersion: '1.0.0',
  });

  reporter.setEnabled(false);
  reporter.reportError(new Error('Failed.'));
  await new Promise(setImmediate);

  expect(mockRecordLoad).not.toHaveBeenCalledWith('Sentry');
});
