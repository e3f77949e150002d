import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

export const APP_DIRECTORY = path.resolve(__dirname, '../../../apps/mobile');
export const NODE_MODULES_DIRECTORY = path.resolve(APP_DIRECTORY, '../../node_modules');

export const APP_LANGUAGES = ['da', 'de', 'en', 'es', 'fr', 'it', 'nb', 'nl', 'pt', 'ro', 'sv'];

// A relative path passed to the functions below starts at APP_DIRECTORY.

export function readText(filePath: string): string {
  return readFileSync(path.resolve(APP_DIRECTORY, filePath), 'utf8');
}

export function findMissingPaths(paths: string[]): string[] {
  return paths.filter((filePath) => !existsSync(path.resolve(APP_DIRECTORY, filePath)));
}

/** Returns the absolute paths under `directory` whose file name matches. Throws if there is none. */
export function findFiles(directory: string, fileNamePattern: RegExp): string[] {
  const root = path.resolve(APP_DIRECTORY, directory);
  const paths = readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((entry) => fileNamePattern.test(path.basename(entry)))
    .map((entry) => path.join(root, entry));
  if (paths.length === 0) {
    throw new Error(`No file in ${directory} matches ${fileNamePattern}.`);
  }
  return paths.sort();
}

/** Returns the command's standard output. */
export function runReactNativeCli(cliArguments: string[]): string {
  const cliPath = path.join(NODE_MODULES_DIRECTORY, 'react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** The directory is deleted after the checks of the current step. */
export function createOutputDirectory(): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'word-finder-'));
  after(() => rmSync(outputDirectory, { recursive: true }));
  return outputDirectory;
}
