import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { readCompiledWords, readManifest } from '../src/compiledLists';

function runCommand(name, ...commandArguments) {
  const scriptPath = path.join(__dirname, `../src/${name}.ts`);
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, ...commandArguments], {
    encoding: 'utf8',
  });
}

test('export prints the ids when it has no argument', () => {
  const { stdout } = runCommand('export');

  expect(stdout.trimEnd().split('\n')).toEqual(readManifest().map(({ id }) => id));
});

test('export prints a list with one word a line', () => {
  const { stdout } = runCommand('export', 'sv-casual');

  expect(stdout.trimEnd().split('\n')).toEqual(readCompiledWords('sv-casual'));
});

test('export rejects an unknown id', () => {
  expect(runCommand('export', 'xx-casual')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Unknown dictionary ID "xx-casual"'),
  });
});

test('build rejects a directory without the Debian sources', () => {
  expect(runCommand('build', __dirname)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('has no usr/share/dict/scowl'),
  });
});
