/**
 * `Official word list`, `ice cream` and `AA rough lava` are each a word followed by text. The
 * functions here tell them apart by comparing a line with a sample of the file's other lines.
 */
import { lookupWord, type Lexicon } from './lexicon';
import type { WordLine } from './wordLine';

export const SAMPLE_LINE_COUNT = 50;

/** A shorter sample can be in alphabetical order by chance. */
const MIN_SORTED_LINE_COUNT = 5;

/** `sample` holds the word lines that follow `firstLine`. */
export function isTitleLine(firstLine: WordLine, sample: WordLine[], reference: Lexicon): boolean {
  const isKnownWord = lookupWord(reference, firstLine.word) !== null;
  const hasUniqueFormat = sample.every((line) => getFormat(line) !== getFormat(firstLine));
  const isDetached = isFollowedByGap(firstLine, sample) || isOutOfOrder(firstLine, sample);
  if (firstLine.description === '') {
    return isDetached && (hasUniqueFormat || !isKnownWord);
  }
  if (isKnownWord && hasMarkedHeadword(firstLine)) {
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

function isFollowedByGap(firstLine: WordLine, sample: WordLine[]): boolean {
  return (
    sample.length >= 2 &&
    sample[0].lineNumber > firstLine.lineNumber + 1 &&
    sample.every((line, index) => line.lineNumber === sample[0].lineNumber + index)
  );
}

function isOutOfOrder(firstLine: WordLine, sample: WordLine[]): boolean {
  return (
    sample.length >= MIN_SORTED_LINE_COUNT &&
    firstLine.word > sample[0].word &&
    sample.every((line, index) => index === 0 || sample[index - 1].word <= line.word)
  );
}
