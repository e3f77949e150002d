/**
 * `Official word list`, `ice cream` and `AA rough lava` are each a word followed by text. The
 * functions here tell them apart by comparing a line with a sample of the file's other lines.
 */
import { lookupWord, type Lexicon } from './lexicon';
import type { WordLine } from './wordLine';

export const SAMPLE_LINE_COUNT = 50;

const MAX_HEADER_LINE_COUNT = 4;
/** A shorter sample can be sorted or free of gaps by chance. */
const MIN_REGULAR_LINE_COUNT = 5;

/** Returns how many of `firstLines`, the first word lines of a file, are titles or column names. */
export function countHeaderLines(firstLines: WordLine[], reference: Lexicon): number {
  const maxCount = Math.min(MAX_HEADER_LINE_COUNT, Math.floor(firstLines.length / 2));
  for (let count = maxCount; count > 0; count--) {
    const header = firstLines.slice(0, count);
    const sample = firstLines.slice(count);
    const bareWordCount = header.filter((line) => line.description === '').length;
    if (bareWordCount <= 1 && header.every((line) => isTitleLine(line, sample, reference))) {
      return count;
    }
  }
  return 0;
}

function isTitleLine(candidate: WordLine, sample: WordLine[], reference: Lexicon): boolean {
  const isKnownWord = lookupWord(reference, candidate.word) !== null;
  const hasUniqueFormat = sample.every((line) => getFormat(line) !== getFormat(candidate));
  const isDetached =
    sample.length >= MIN_REGULAR_LINE_COUNT &&
    (isFollowedByGap(candidate, sample) || isOutOfOrder(candidate, sample));
  if (candidate.description === '') {
    return isDetached && (hasUniqueFormat || !isKnownWord);
  }
  if (isKnownWord && hasMarkedHeadword(candidate)) {
    return isDetached && hasUniqueFormat;
  }
  return isDetached || hasUniqueFormat;
}

/** Returns whether a space after a word starts its definition, rather than continuing a phrase. */
export function hasSpacedDefinitions(sample: WordLine[]): boolean {
  return 2 * sample.filter((line) => line.separator === ' ').length > sample.length;
}

export function mayBePhrase(line: WordLine): boolean {
  return line.separator === ' ' && !hasMarkedHeadword(line);
}

/** Returns whether punctuation, a tab or letter case sets the word apart from its description. */
function hasMarkedHeadword({ token, separator, description }: WordLine): boolean {
  return separator !== ' ' || (isUppercase(token) && !isUppercase(description));
}

function getFormat({ token, separator, description }: WordLine): string {
  return [isUppercase(token), separator, isUppercase(description)].join();
}

function isUppercase(text: string): boolean {
  return text === text.toUpperCase();
}

function isFollowedByGap(candidate: WordLine, sample: WordLine[]): boolean {
  return (
    sample[0].lineNumber > candidate.lineNumber + 1 &&
    sample.every((line, index) => line.lineNumber === sample[0].lineNumber + index)
  );
}

function isOutOfOrder(candidate: WordLine, sample: WordLine[]): boolean {
  return (
    candidate.word > sample[0].word &&
    sample.every((line, index) => index === 0 || sample[index - 1].word <= line.word)
  );
}
