import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import {
  APP_DIRECTORY,
  createOutputDirectory,
  NODE_MODULES_DIRECTORY,
  readText,
  runReactNativeCli,
} from './appDirectory';

/** Matched against paths relative to `APP_DIRECTORY`. */
const DEVELOPMENT_SOURCE_PATTERNS = [
  /^(dev|test)\//,
  /\.(fake|test)\.tsx?$/,
  /lokijs/i,
  /\/(react-native-web|react-dom)\//,
];

const HERMESC_PATH_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface SourceMap {
  sections: { map: { sources: string[] } }[];
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sections }: SourceMap = JSON.parse(readText(sourceMapPath));
  return sections
    .flatMap((section) => section.map.sources)
    .map((sourcePath) => path.relative(APP_DIRECTORY, sourcePath).replaceAll(path.sep, '/'));
}

export function registerBundleChecks(platform: 'ios' | 'android'): void {
  const bundlePath = path.join(createOutputDirectory(), 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;

  before(() => {
    runReactNativeCli([
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // The native builds do not minify the input of the Hermes compiler either.
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ]);
  });

  test('the release bundle contains the phone entry point', () => {
    assert.ok(readSourcePaths(sourceMapPath).includes('src/main.tsx'));
  });

  test('the release bundle contains no fake, test, LokiJS or react-native-web', () => {
    const developmentPaths = readSourcePaths(sourceMapPath).filter((sourcePath) =>
      DEVELOPMENT_SOURCE_PATTERNS.some((pattern) => pattern.test(sourcePath)),
    );

    assert.deepEqual(developmentPaths, []);
  });

  test('the release bundle compiles to Hermes bytecode', (context) => {
    const hermescPath = `${NODE_MODULES_DIRECTORY}/hermes-compiler/hermesc/${HERMESC_PATH_BY_HOST[process.platform]}`;
    const bytecodePath = `${bundlePath}.hbc`;

    execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);

    context.diagnostic(`Bytecode size: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
  });
}
