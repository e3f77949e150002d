import { captureException, init } from '@sentry/react-native';
import { Platform } from 'react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({
  captureException: jest.fn(),
  createReactNativeRewriteFrames: jest.fn(),
  dedupeIntegration: jest.fn(),
  init: jest.fn(),
  reactNativeErrorHandlersIntegration: jest.fn(),
}));

function flushPromises() {
  return new Promise(setImmediate);
}

async function createEnabledReporter(sentryDsn = 'https://key@localhost/1') {
  const reporter = createCrashReporter({ sentryDsn, appVersion: '1.0.0' });
  reporter.setEnabled(true);
  await flushPromises();
  return reporter;
}

function runBeforeSend(event) {
  return init.mock.lastCall[0].beforeSend(event);
}

beforeEach(() => jest.clearAllMocks());

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('reports an error after opt-in', async () => {
    const reporter = await createEnabledReporter();
    const error = new Error('Failed.');

    reporter.reportError(error);
    await flushPromises();

    expect(captureException).toHaveBeenCalledWith(error);
  });

  test('does not initialize without a DSN', async () => {
    await createEnabledReporter(null);

    expect(init).not.toHaveBeenCalled();
  });

  test('initializes once across repeated opt-ins', async () => {
    const reporter = await createEnabledReporter();

    reporter.setEnabled(false);
    reporter.setEnabled(true);
    await flushPromises();

    expect(init).toHaveBeenCalledTimes(1);
  });

  test('starts neither the native SDK nor session tracking', async () => {
    await createEnabledReporter();

    expect(init.mock.lastCall[0]).toMatchObject({
      enableNative: false,
      enableAutoSessionTracking: false,
    });
  });

  test('drops an unhandled error after opt-out', async () => {
    const reporter = await createEnabledReporter();

    reporter.setEnabled(false);

    expect(runBeforeSend({ level: 'fatal' })).toBeNull();
  });

  test('removes every field that could identify the player or a query', async () => {
    await createEnabledReporter();

    const event = runBeforeSend({
      level: 'error',
      user: { id: 'installation' },
      breadcrumbs: [{ message: 'QUIET' }],
      request: { data: 'QUIET' },
      extra: { rack: 'QU#TE' },
      tags: { word: 'QUIET' },
      contexts: { device: { name: 'Phone' }, trace: { trace_id: '1' } },
    });

    expect(event).toEqual({
      level: 'error',
      platform: 'javascript',
      contexts: { os: { name: platform, version: expect.any(String) } },
    });
  });

  test('keeps the type and stack trace of the exception', async () => {
    await createEnabledReporter();
    const exception = { values: [{ type: 'TypeError', stacktrace: { frames: [{ colno: 4 }] } }] };

    expect(runBeforeSend({ exception }).exception).toEqual(exception);
  });

  test.each([
    [
      `disk full: select * where "text" is 'QU''TE' limit 1`,
      'disk full: select * where [redacted] limit 1',
    ],
    ['Unknown id 7D444840-9DC0-41D1-B245-5FFDCE74FAD2.', 'Unknown id [redacted].'],
    ["Can't write: it's read-only.", "Can't write: it's read-only."],
  ])('sends the message %j as %j', async (value, expected) => {
    await createEnabledReporter();

    const event = runBeforeSend({ exception: { values: [{ value }] } });

    expect(event.exception.values[0].value).toBe(expected);
  });
});
