import { LANGUAGES, type LanguageCode } from '../rules/languages';
import { MAX_WORD_LENGTH, MIN_WORD_LENGTH } from '../rules/tiles';
import { encodeEdge, encodeHeader, encodeNode, type FileHeader } from './fileFormat';
import type { Lexicon } from './lexicon';
import { loadLexicon } from './loadLexicon';
import { createNodeTable, type NodeTable } from './nodeTable';
import { addPaths, encodeLetters, encodeSymbol } from './paths';
import {
  forEachIndex,
  joinStrings,
  runSteps,
  scaleProgress,
  sortStrings,
  type Steps,
} from './steps';
import { getSymbols } from './symbols';
import { encodeWordInfo, RAREST_TIER, type WordInfo } from './wordInfo';

/** A folded word. By default it has `RAREST_TIER` and is not offensive. */
export type LexiconInput = string | ({ word: string } & Partial<WordInfo>);

type TileRoots = Pick<FileHeader, 'tileRoot' | 'alphabeticalTileRoot'>;

export function createLexicon(
  inputs: readonly LexiconInput[],
  language: LanguageCode = 'en',
): Lexicon {
  return loadLexicon(buildLexiconFile(inputs, language));
}

/**
 * Returns the lexicon file of `inputs` as a binary string. The order of `inputs` and duplicates
 * do not affect it. Throws `RangeError` for an invalid letter, word length or tier.
 */
export function buildLexiconFile(inputs: readonly LexiconInput[], language: LanguageCode): string {
  return runSteps(buildLexiconFileInSteps(inputs, language));
}

export function* buildLexiconFileInSteps(
  inputs: readonly LexiconInput[],
  language: LanguageCode,
): Steps<string> {
  const table = createNodeTable(inputs.length);
  const paths = yield* scaleProgress(encodeInputs(inputs, language), 0, 0.25);
  const sortedPaths = yield* scaleProgress(sortStrings(paths), 0.25, 0.45);
  const { root, wordCount } = yield* scaleProgress(addPaths(table, sortedPaths), 0.45, 0.75);
  const tileRoots =
    LANGUAGES[language].digraphs.length > 0
      ? yield* scaleProgress(addTileGraphs(table, sortedPaths, language), 0.75, 0.9)
      : { tileRoot: root, alphabeticalTileRoot: root };
  const header = {
    language,
    wordCount,
    nodeCount: table.wordCodes.length,
    edgeCount: table.edges.length,
    letterRoot: root,
    ...tileRoots,
  };
  return yield* scaleProgress(encodeFile(header, table), 0.9, 1);
}

function* encodeInputs(inputs: readonly LexiconInput[], language: LanguageCode): Steps<string[]> {
  const paths: string[] = [];
  yield* forEachIndex(inputs.length, (index) => {
    const input = inputs[index];
    const entry = typeof input === 'string' ? { word: input } : input;
    const { word, tier = RAREST_TIER, isOffensive = false } = entry;
    if (word.length < MIN_WORD_LENGTH || word.length > MAX_WORD_LENGTH) {
      throw new RangeError(
        `Invalid word length ${word.length} at index ${index}: expected ${MIN_WORD_LENGTH} to ${MAX_WORD_LENGTH}.`,
      );
    }
    const wordCode = encodeWordInfo({ tier, isOffensive });
    paths.push(encodeLetters(word, language) + String.fromCharCode(wordCode));
  });
  return paths;
}

function* addTileGraphs(
  table: NodeTable,
  letterPaths: readonly string[],
  language: LanguageCode,
): Steps<TileRoots> {
  const paths = yield* scaleProgress(joinDigraphs(letterPaths, language), 0, 0.2);
  const alphabeticalGraph = yield* scaleProgress(addPaths(table, paths), 0.2, 0.5);
  const sortedPaths = yield* scaleProgress(sortStrings(paths), 0.5, 0.7);
  const graph = yield* scaleProgress(addPaths(table, sortedPaths), 0.7, 1);
  return { tileRoot: graph.root, alphabeticalTileRoot: alphabeticalGraph.root };
}

function* joinDigraphs(letterPaths: readonly string[], language: LanguageCode): Steps<string[]> {
  const symbols = getSymbols(language);
  const replacements = LANGUAGES[language].digraphs.map((digraph) => ({
    letters: encodeLetters(digraph, language),
    tile: encodeSymbol(symbols.indexOf(digraph)),
  }));
  const tilePaths: string[] = [];
  yield* forEachIndex(letterPaths.length, (index) => {
    tilePaths.push(
      replacements.reduce(
        (path, { letters, tile }) => path.split(letters).join(tile),
        letterPaths[index],
      ),
    );
  });
  return tilePaths;
}

function* encodeFile(header: FileHeader, table: NodeTable): Steps<string> {
  const { wordCodes, firstEdges, edges } = table;
  const nodeSteps = joinStrings(header.nodeCount, (node) =>
    encodeNode({
      wordCode: wordCodes[node],
      edgeCount: firstEdges[node + 1] - firstEdges[node],
      firstEdge: firstEdges[node],
    }),
  );
  const edgeSteps = joinStrings(header.edgeCount, (index) => encodeEdge(header, edges[index]));
  const nodeSection = yield* scaleProgress(nodeSteps, 0, 0.4);
  const edgeSection = yield* scaleProgress(edgeSteps, 0.4, 1);
  return encodeHeader(header) + nodeSection + edgeSection;
}
