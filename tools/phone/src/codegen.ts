import assert from 'node:assert/strict';
import path from 'node:path';
import { before, test } from 'node:test';

import { createOutputDirectory, findFiles, readText, runReactNativeCli } from './appDirectory';

const KOTLIN_DIRECTORY = 'android/app/src/main/java';

function readFileNamed(directory: string, fileName: string): string {
  const [filePath] = findFiles(directory, new RegExp(`^${fileName}$`));
  return readText(filePath);
}

/** Compares without whitespace. */
function assertContainsAll(source: string, fragments: string[]): void {
  const compactSource = source.replace(/\s/g, '');
  const missingFragments = fragments.filter(
    (fragment) => !compactSource.includes(fragment.replace(/\s/g, '')),
  );

  assert.notEqual(fragments.length, 0, 'The generated specification has no method.');
  assert.deepEqual(missingFragments, []);
}

/** Converts `boolean isEnabled` to `isEnabled: Boolean`. */
function convertParameterToKotlin(javaParameter: string): string {
  const [type, name] = javaParameter.split(' ');
  return `${name}: ${type[0].toUpperCase()}${type.slice(1)}`;
}

function findKotlinSignatures(javaSpec: string): string[] {
  return [...javaSpec.matchAll(/abstract \w+ (\w+)\((.*)\);/g)].map(([, name, parameterList]) => {
    const parameters = parameterList.split(', ').filter(Boolean).map(convertParameterToKotlin);
    return `override fun ${name}(${parameters.join(', ')})`;
  });
}

function findObjectiveCSignatures(header: string, protocolName: string): string[] {
  const [protocol] = header.split(`@protocol ${protocolName} `)[1].split('@end');
  return [...protocol.matchAll(/^- [^;]+/gm)].map(([declaration]) => `${declaration} {`);
}

export function registerCodegenChecks(): void {
  const outputDirectory = createOutputDirectory();
  const iosOutputDirectory = path.join(outputDirectory, 'build/generated/ios');
  const moduleNames = findFiles('specs', /^Native.+\.ts$/).map((specPath) =>
    path.basename(specPath, '.ts').replace('Native', ''),
  );

  before(() => {
    runReactNativeCli(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
  });

  for (const name of moduleNames) {
    test(`${name} is registered and implements its specification on android`, () => {
      const signatures = findKotlinSignatures(
        readFileNamed(outputDirectory, `Native${name}Spec.java`),
      );

      assertContainsAll(readFileNamed(KOTLIN_DIRECTORY, `${name}Module.kt`), signatures);
      assertContainsAll(readFileNamed(KOTLIN_DIRECTORY, 'WordFinderPackage.kt'), [
        `Native${name}Spec.NAME to ::${name}Module`,
      ]);
    });
  }

  for (const name of moduleNames.filter((moduleName) => !moduleName.endsWith('Android'))) {
    test(`${name} is registered and implements its specification on ios`, () => {
      const header = readFileNamed(iosOutputDirectory, 'WordFinderSpecs.h');
      const signatures = findObjectiveCSignatures(header, `Native${name}Spec`);

      assertContainsAll(readText(`ios/WordFinder/Modules/WF${name}Module.mm`), signatures);
      assertContainsAll(readFileNamed(iosOutputDirectory, 'RCTModuleProviders.mm'), [
        `@"${name}": @"WF${name}Module"`,
      ]);
    });
  }
}
