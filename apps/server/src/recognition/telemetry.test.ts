import { execFileSync } from 'node:child_process';

import { runLocator } from './models';

afterEach(() => jest.restoreAllMocks());

test('the real environment of the test process disables telemetry', () => {
  // A child process inherits the real environment, not this test's copy of process.env.
  const output = execFileSync(process.execPath, ['--print', 'process.env.ORT_DISABLE_TELEMETRY']);

  expect(output.toString().trim()).toBe('1');
});

test('no model runs while telemetry is enabled', async () => {
  jest.replaceProperty(process, 'env', {});

  const result = runLocator({ pixels: new Uint8Array(16 * 16 * 3), width: 16, height: 16 });

  await expect(result).rejects.toThrow('ORT_DISABLE_TELEMETRY is not "1"');
});
