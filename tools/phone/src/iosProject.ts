import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  XcodeProject,
  type PBXGroup,
  type PBXResourcesBuildPhase,
  type PBXSourcesBuildPhase,
} from '@bacons/xcode';
import { create as parseFont, type Font } from 'fontkit';
import { parse as parsePlist, type PlistObject } from 'plist';

import { version as appVersion } from '../../../apps/mobile/package.json';
import {
  APP_DIRECTORY,
  APP_LANGUAGES,
  findFiles,
  findMissingPaths,
  readText,
} from './appDirectory';
import { readXmlElements } from './xml';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

function readPlist(fileName: string): PlistObject {
  return parsePlist(readText(`ios/WordFinder/${fileName}`)) as PlistObject;
}

function findFileNames(directory: string, fileNamePattern: RegExp): string[] {
  return findFiles(directory, fileNamePattern)
    .map((filePath) => path.basename(filePath))
    .sort();
}

function getBuildFileNames(phase: PBXSourcesBuildPhase | PBXResourcesBuildPhase): string[] {
  return phase.props.files.flatMap((file) => file.props.fileRef?.getDisplayName() ?? []).sort();
}

type ProjectItem = PBXGroup['props']['children'][number];

/** Omits the paths that are relative to the SDK or to the build output. */
function findReferencedPaths({ props }: ProjectItem, parentDirectory: string): string[] {
  if (props.sourceTree !== '<group>') {
    return [];
  }
  const itemPath = path.join(parentDirectory, props.path ?? '');
  return 'children' in props
    ? props.children.flatMap((child) => findReferencedPaths(child, itemPath))
    : [itemPath];
}

function registerXcodeProjectChecks(): void {
  const project = XcodeProject.open(
    path.join(APP_DIRECTORY, 'ios/WordFinder.xcodeproj/project.pbxproj'),
  );
  const target = project.rootObject.getMainAppTarget('ios');
  assert.ok(target, 'project.pbxproj has no application target.');

  test('every file that the project references exists', () => {
    const referencedPaths = findReferencedPaths(project.rootObject.props.mainGroup, 'ios')
      // `pod install` generates these.
      .filter((filePath) => !filePath.endsWith('.xcconfig'));

    assert.deepEqual(findMissingPaths(referencedPaths), []);
  });

  test('every source file is in the Sources phase', () => {
    assert.deepEqual(
      getBuildFileNames(target.getSourcesBuildPhase()),
      findFileNames('ios/WordFinder', /\.(swift|mm?)$/),
    );
  });

  test('the fonts, dictionaries, definitions and privacy manifest are in the Resources phase', () => {
    const expectedNames = [
      ...findFileNames('assets/fonts', /\.ttf$/),
      'Images.xcassets',
      'InfoPlist.strings',
      'LaunchScreen.storyboard',
      'PrivacyInfo.xcprivacy',
      'definitions',
      'dictionaries',
    ];

    assert.deepEqual(getBuildFileNames(target.getResourcesBuildPhase()), expectedNames.sort());
  });

  test('MARKETING_VERSION equals the version in package.json', () => {
    for (const configuration of target.props.buildConfigurationList.props.buildConfigurations) {
      assert.equal(configuration.props.buildSettings.MARKETING_VERSION, appVersion);
    }
  });
}

function registerPlistChecks(): void {
  const info = readPlist('Info.plist');

  test('Info.plist describes exactly the permissions in use', () => {
    const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(keys, USAGE_DESCRIPTION_KEYS);
  });

  test(`every permission has a text in ${APP_LANGUAGES.length} languages`, () => {
    for (const language of APP_LANGUAGES) {
      const strings = readText(`ios/WordFinder/${language}.lproj/InfoPlist.strings`);
      const keys = [...strings.matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(([, key]) => key);

      assert.deepEqual({ language, keys }, { language, keys: USAGE_DESCRIPTION_KEYS });
    }
  });

  test('Info.plist allows HTTP only on the local network', () => {
    assert.deepEqual(info.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('every font is registered, and named by its PostScript name', () => {
    const fonts = findFiles('assets/fonts', /\.ttf$/).map(
      (fontPath) => parseFont(readFileSync(fontPath)) as Font,
    );

    assert.deepEqual(info.UIAppFonts, findFileNames('assets/fonts', /\.ttf$/));
    assert.deepEqual(
      info.UIAppFonts,
      fonts.map((font) => `${font.postscriptName}.ttf`),
    );
  });

  test('the privacy manifest declares no tracking', () => {
    assert.equal(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
  });
}

function registerAssetCatalogChecks(): void {
  const catalogDirectory = 'ios/WordFinder/Images.xcassets';

  test('every image of the asset catalog exists', () => {
    const imagePaths = findFiles(catalogDirectory, /^Contents\.json$/).flatMap((contentsPath) => {
      const { images = [] }: { images?: { filename: string }[] } = JSON.parse(
        readText(contentsPath),
      );
      return images.map(({ filename }) => path.join(path.dirname(contentsPath), filename));
    });

    assert.deepEqual(findMissingPaths(imagePaths), []);
  });

  test('the image and color of the launch screen are in the asset catalog', () => {
    const storyboardPath = 'ios/WordFinder/LaunchScreen.storyboard';
    const [image] = readXmlElements(storyboardPath, 'image');
    const [color] = readXmlElements(storyboardPath, 'namedColor');
    const assetPaths = [
      `${catalogDirectory}/${image.name}.imageset`,
      `${catalogDirectory}/${color.name}.colorset`,
    ];

    assert.deepEqual(findMissingPaths(assetPaths), []);
  });
}

export function registerIosChecks(): void {
  registerXcodeProjectChecks();
  registerPlistChecks();
  registerAssetCatalogChecks();
}
