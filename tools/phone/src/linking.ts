import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { dependencies } from '../../../apps/mobile/package.json';
import { MANIFEST_PATH } from './androidProject';
import { NODE_MODULES_DIRECTORY, readText, runReactNativeCli } from './appDirectory';
import { readXmlElements } from './xml';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

interface LinkedLibrary {
  name: string;
  platforms: { android: { sourceDir: string } | null; ios: object | null };
}

function hasPodspec(packageName: string): boolean {
  const fileNames = readdirSync(path.join(NODE_MODULES_DIRECTORY, packageName));
  return fileNames.some((fileName) => fileName.endsWith('.podspec'));
}

function mergePermissions(manifestPaths: string[]): string[] {
  const elements = manifestPaths.flatMap((manifestPath) =>
    readXmlElements(manifestPath, 'uses-permission'),
  );
  const permissions = new Set(elements.map((element) => element['android:name']));
  for (const element of elements) {
    if (element['tools:node'] === 'remove') {
      permissions.delete(element['android:name']);
    }
  }
  return [...permissions].map(String).sort();
}

export function registerLinkingChecks(): void {
  const libraries = Object.values<LinkedLibrary>(
    JSON.parse(runReactNativeCli(['config'])).dependencies,
  );
  const nativePackageNames = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasPodspec(name),
  );

  for (const platform of ['ios', 'android'] as const) {
    test(`all ${nativePackageNames.length} native libraries are linked on ${platform}`, () => {
      const linkedNames = libraries
        .filter(({ platforms }) => platforms[platform])
        .map(({ name }) => name);

      assert.deepEqual(linkedNames.sort(), nativePackageNames.sort());
    });
  }

  test('the libraries add no unexpected Android permission', () => {
    const libraryManifestPaths = libraries
      .map(({ platforms }) => `${platforms.android?.sourceDir}/src/main/AndroidManifest.xml`)
      .filter((manifestPath) => existsSync(manifestPath));

    assert.deepEqual(
      mergePermissions([MANIFEST_PATH, ...libraryManifestPaths]),
      EXPECTED_ANDROID_PERMISSIONS,
    );
  });

  test('the WatermelonDB patch is applied', () => {
    const bridgePath = '@nozbe/watermelondb/native/ios/WatermelonDB/objc/WMDatabaseBridge.m';
    const usesCxxBridge = readText(path.join(NODE_MODULES_DIRECTORY, bridgePath)).includes(
      'RCTCxxBridge',
    );

    assert.ok(!usesCxxBridge, `${bridgePath} uses RCTCxxBridge: run patch-package.`);
  });
}
