import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import {
  APP_LANGUAGES,
  findFiles,
  findMissingPaths,
  NODE_MODULES_DIRECTORY,
  readText,
} from './appDirectory';
import { readXmlElements } from './xml';

const MAIN_DIRECTORY = 'android/app/src/main';
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
export const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

function findGradlePaths(gradlePath: string): string[] {
  const matches = readText(gradlePath).matchAll(/\b(?:file|includeBuild)\("([^"]+)"\)/g);
  return [...matches].map(([, relativePath]) => path.join(path.dirname(gradlePath), relativePath));
}

/** Returns the resources that the file defines, each as `type/name`. */
function findDefinedResources(filePath: string): string[] {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${path.parse(filePath).name}`];
  }
  return ['color', 'string', 'style'].flatMap((type) =>
    readXmlElements(filePath, type).map(({ name }) => `${type}/${name}`),
  );
}

/** Returns the resources that the file uses as `@type/name` or `R.type.name`, each as `type/name`. */
function findReferencedResources(filePath: string): string[] {
  const pattern = filePath.endsWith('.kt') ? /\bR\.(\w+)\.(\w+)/g : /[">]@(\w+)\/(\w+)/g;
  return [...readText(filePath).matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

export function registerAndroidChecks(): void {
  test('every path in the Gradle files exists', () => {
    const paths = ['android/settings.gradle', 'android/app/build.gradle'].flatMap(findGradlePaths);

    assert.deepEqual(findMissingPaths(paths), []);
  });

  test('every dictionary of the manifest is in the packaged assets directory', () => {
    const dictionaries: { fileName: string }[] = JSON.parse(
      readText('assets/dictionaries/manifest.json'),
    );
    const paths = dictionaries.map(({ fileName }) => `assets/dictionaries/${fileName}`);

    assert.ok(findGradlePaths('android/app/build.gradle').includes('assets'));
    assert.deepEqual(findMissingPaths(paths), []);
  });

  test('every referenced resource is defined', () => {
    const definedResources = findFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(
      findDefinedResources,
    );
    const undefinedResources = findFiles(MAIN_DIRECTORY, /\.(xml|kt)$/)
      .flatMap(findReferencedResources)
      .filter((resource) => !definedResources.includes(resource))
      // AppCompat defines these.
      .filter((resource) => !resource.includes('/abc_'));

    assert.deepEqual(undefinedResources, []);
  });

  test('backups include only the install id', () => {
    const [application] = readXmlElements(MANIFEST_PATH, 'application');
    const rule = { domain: 'file', path: 'backup/install-id' };

    function readIncludeRules(attributeName: string): unknown[] {
      const resource = application[attributeName]?.replace('@', '');
      return readXmlElements(`${RESOURCE_DIRECTORY}/${resource}.xml`, 'include');
    }

    assert.deepEqual(readIncludeRules('android:fullBackupContent'), [rule]);
    assert.deepEqual(readIncludeRules('android:dataExtractionRules'), [rule, rule]);
  });

  test('the React Native plugin decides on HTTP, which it allows only in debug builds', () => {
    const [application] = readXmlElements(MANIFEST_PATH, 'application');

    assert.equal(application['android:usesCleartextTraffic'], '${usesCleartextTraffic}');
  });

  test(`the locale configuration lists ${APP_LANGUAGES.length} languages`, () => {
    const locales = readXmlElements(`${RESOURCE_DIRECTORY}/xml/locale_config.xml`, 'locale');

    assert.deepEqual(locales.map((locale) => locale['android:name']).sort(), APP_LANGUAGES);
  });

  test('the ad SDK version equals that of react-native-google-mobile-ads', () => {
    const { sdkVersions } = JSON.parse(
      readText(`${NODE_MODULES_DIRECTORY}/react-native-google-mobile-ads/package.json`),
    );
    const version = readText('android/app/build.gradle').match(/play-services-ads:([\d.]+)/)?.[1];

    assert.equal(version, sdkVersions.android.googleMobileAds);
  });
}
