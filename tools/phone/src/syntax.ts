import assert from 'node:assert/strict';
import { test } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { Language, Parser } from 'web-tree-sitter';

import { findFiles, readText } from './appDirectory';

/** The only C++ in a module. The Objective-C grammar cannot parse it. */
const GET_TURBO_MODULE_PATTERN = /^- \(std::shared_ptr<.*?^}/ms;

/** The parser represents a missing token as a node without text. */
function hasSyntaxError(node: SgNode): boolean {
  const isMissingToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken || node.children().some(hasSyntaxError);
}

function assertFilesValid(paths: string[], isValid: (source: string) => boolean): void {
  const invalidPaths = paths.filter((filePath) => !isValid(readText(filePath)));
  assert.deepEqual(invalidPaths, []);
}

export function registerSyntaxChecks(): void {
  registerDynamicLanguage({ kotlin, swift });

  test('the Kotlin files parse', () => {
    assertFilesValid(
      findFiles('android/app/src', /\.kt$/),
      (source) => !hasSyntaxError(parse('kotlin', source).root()),
    );
  });

  test('the Swift files parse', () => {
    assertFilesValid(
      findFiles('ios/WordFinder', /\.swift$/),
      (source) => !hasSyntaxError(parse('swift', source).root()),
    );
  });

  test('the Objective-C files parse', async () => {
    await Parser.init();
    const language = await Language.load(require.resolve('tree-sitter-objc/tree-sitter-objc.wasm'));
    const parser = new Parser().setLanguage(language);

    assertFilesValid(findFiles('ios/WordFinder', /\.(h|mm?)$/), (source) => {
      const tree = parser.parse(source.replace(GET_TURBO_MODULE_PATTERN, ''));
      return tree?.rootNode.hasError === false;
    });
  });

  test('the manifests, resources, property lists and storyboard are well-formed XML', () => {
    const paths = ['android/app/src', 'ios/WordFinder', 'ios/WordFinder.xcodeproj'].flatMap(
      (directory) => findFiles(directory, /\.(xml|plist|xcprivacy|storyboard|xcscheme)$/),
    );

    assertFilesValid(paths, (source) => XMLValidator.validate(source) === true);
  });
}
