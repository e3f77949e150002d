import type { Lexicon } from './lexicon';
import { readLines } from './readLines';
import type { Steps } from './steps';
import { createWordLineParser, type WordLine, type WordLineParser } from './wordLine';
import { WordListError } from './wordListError';
import {
  countHeaderLines,
  hasSpacedDefinitions,
  mayBePhrase,
  SAMPLE_LINE_COUNT,
} from './wordListLayout';

export const MAX_WORD_LIST_BYTES = 40 * 1024 * 1024;
export const MAX_WORD_LIST_WORD_COUNT = 1_000_000;

interface ParsedWordList {
  /** Folded and distinct. */
  words: string[];
  /** The lines that have text but give no word. Blank lines and duplicates are not counted. */
  skippedLineCount: number;
}

/** Reads one word per line from the binary string `file`, in the language of `reference`. */
export function* parseWordList(file: string, reference: Lexicon): Steps<ParsedWordList> {
  if (file.length > MAX_WORD_LIST_BYTES) {
    throw new WordListError(
      'fileTooLarge',
      `Word list of ${file.length} bytes: expected at most ${MAX_WORD_LIST_BYTES}.`,
    );
  }
  const parseLine = createWordLineParser(reference.language);
  const firstLines = yield* readSampleLines(file, parseLine);
  const sample = firstLines.slice(countHeaderLines(firstLines, reference));
  const skipsPhrases = !hasSpacedDefinitions(sample);
  const isEntry = (line: WordLine): boolean =>
    line.lineNumber >= sample[0].lineNumber && !(skipsPhrases && mayBePhrase(line));
  const seenWords = new Set<string>();
  const result: ParsedWordList = { words: [], skippedLineCount: 0 };
  let lineNumber = 0;

  yield* readLines(file, (text) => {
    const line = parseLine(text, ++lineNumber);
    if (line === null || !isEntry(line)) {
      result.skippedLineCount += text.trim() === '' ? 0 : 1;
    } else if (!seenWords.has(line.word)) {
      seenWords.add(line.word);
      result.words.push(line.word);
    }
    if (result.words.length > MAX_WORD_LIST_WORD_COUNT) {
      throw new WordListError(
        'tooManyWords',
        `Word list of more than ${MAX_WORD_LIST_WORD_COUNT} distinct words.`,
      );
    }
  });

  if (result.words.length === 0) {
    throw new WordListError('noWords', 'Invalid word list: no line starts with a valid word.');
  }
  return result;
}

function* readSampleLines(file: string, parseLine: WordLineParser): Steps<WordLine[]> {
  const lines: WordLine[] = [];
  let lineNumber = 0;
  const steps = readLines(file, (text) => {
    const line = parseLine(text, ++lineNumber);
    if (line !== null) {
      lines.push(line);
    }
  });
  while (lines.length < SAMPLE_LINE_COUNT && !steps.next().done) {
    yield 0;
  }
  return lines.slice(0, SAMPLE_LINE_COUNT);
}
