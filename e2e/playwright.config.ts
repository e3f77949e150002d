import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const SERVER_PORT = '3100';
const PREVIEW_PORT = '4173';

/** With `PREVIEW_URL`, the tests use a preview that already runs, such as that of `npm run dev`. */
const { PREVIEW_URL, CHROMIUM_PATH } = process.env;

function findChromium() {
  return (
    CHROMIUM_PATH ??
    execSync(
      'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser || command -v google-chrome',
      {
        encoding: 'utf8',
      },
    ).trim()
  );
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'tests' },
    { name: 'benchmarks', testDir: 'benchmarks' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 1.5 } },
  ],
  webServer: PREVIEW_URL
    ? []
    : [
        {
          command: 'npm run -s dev -w @word-finder/server',
          cwd: '..',
          env: { PORT: SERVER_PORT },
          url: `http://127.0.0.1:${SERVER_PORT}/ready`,
        },
        {
          command: `npm run -s preview:built -w @word-finder/mobile -- --host 127.0.0.1 --port ${PREVIEW_PORT}`,
          cwd: '..',
          env: { PORT: SERVER_PORT },
          url: `http://127.0.0.1:${PREVIEW_PORT}/app.html`,
          timeout: 300_000,
        },
      ],
});
