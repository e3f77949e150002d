import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { waitUntil } from './waitUntil';

const SERVER_DIRECTORY = path.join(__dirname, '..');
const URL_PATTERN = /(?<=listening at )http:\/\/127\.0\.0\.1:\d+/;

/** Runs the entry point `entryPath`, relative to the server's directory, on a free loopback port. */
export function spawnServer(entryPath: string, variables: Record<string, string>) {
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: '0', ...variables },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  return {
    exitCode,
    getOutput: () => output,
    sendSignal: (signal: NodeJS.Signals) => child.kill(signal),

    async waitForUrl() {
      await waitUntil(() => URL_PATTERN.test(output) || child.exitCode !== null);
      const url = URL_PATTERN.exec(output)?.[0];
      if (!url) {
        throw new Error(`${entryPath} exited with code ${child.exitCode}:\n${output}`);
      }
      return url;
    },
  };
}
