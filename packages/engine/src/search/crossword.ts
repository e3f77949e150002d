import type { Lexicon } from '../lexicon/lexicon';
import { getLetterMask } from '../lexicon/symbols';
import { LANGUAGES } from '../rules/languages';
import type { RuleSet } from '../rules/ruleSets';
import {
  ACCEPT_ALL,
  createConstraint,
  intersectConstraints,
  REJECT_ALL,
  uniteConstraints,
  type Constraint,
} from './constraint';
import { combineCriteria } from './criteria';
import { findMatches, type SearchOptions } from './findMatches';
import { requireImpliedCount } from './impliedCount';
import { getLengthsUpTo, getMaxLength } from './lengthMask';
import { requirePattern, tokenizePattern } from './patternConstraint';
import { getSearchIndex } from './searchIndex';
import { createSearchResult, type SearchResult } from './wordResult';

export interface CrosswordQuery {
  /** Folded letters, `?` and `*`. An empty pattern matches every word. */
  pattern: string;
  /** The number of squares. */
  length?: number;
}

const GERMAN_LETTERS = LANGUAGES.de.letters;
const UMLAUT_BASE_LETTERS: Record<string, string | undefined> = { Ä: 'A', Ö: 'O', Ü: 'U' };
const UMLAUTS_BY_TRANSCRIPTION_LETTER = { A: 'Ä', O: 'Ö', U: 'Ü', E: 'ÄÖÜ' };
const UMLAUTS_MASK = getLetterMask('ÄÖÜ', 'de');
const TRANSCRIPTION_LETTERS_MASK = getLetterMask('AOUE', 'de');

/**
 * Returns the words that fit, the most common first. A German word also fits with its umlauts
 * written as AE, OE and UE, in two squares each.
 */
export function findCrosswordWords(
  lexicon: Lexicon,
  ruleSet: RuleSet,
  { pattern, length }: CrosswordQuery,
  options?: SearchOptions,
): SearchResult {
  const { language } = lexicon;
  const squares = [pattern || '*', length === undefined ? '*' : '?'.repeat(length)]
    .map((text) => requirePattern(tokenizePattern(text, language)))
    .reduce(intersectConstraints);
  const isGerman = language === 'de';
  const constraint = intersectConstraints(
    isGerman ? uniteConstraints(squares, transcribeUmlauts(squares)) : squares,
    requireImpliedCount(pattern, language, isGerman ? UMLAUTS_BY_TRANSCRIPTION_LETTER : {}),
  );
  const matches = findMatches(
    lexicon,
    getSearchIndex(lexicon, ruleSet),
    { criteria: combineCriteria([{ constraint }]), order: 'commonness', joinsDigraphs: false },
    options,
  );
  return createSearchResult(matches);
}

/** Returns a constraint that accepts a word if `operand` accepts its transcription. */
function transcribeUmlauts(operand: Constraint): Constraint {
  if (operand === ACCEPT_ALL || operand === REJECT_ALL) {
    return operand;
  }
  return createConstraint({
    key: `transcribed:${operand.key}`,
    isAccepting: operand.isAccepting,
    significantLetters: operand.significantLetters | UMLAUTS_MASK,
    derive: (symbol) => {
      const baseLetter = UMLAUT_BASE_LETTERS[GERMAN_LETTERS[symbol]];
      return transcribeUmlauts(
        baseLetter === undefined
          ? operand.derive(symbol)
          : operand.derive(GERMAN_LETTERS.indexOf(baseLetter)).derive(GERMAN_LETTERS.indexOf('E')),
      );
    },
    lengths: getLengthsUpTo(getMaxLength(operand.lengths)),
    requiredLetters: operand.requiredLetters & ~TRANSCRIPTION_LETTERS_MASK,
    lastLetters: operand.lastLetters | UMLAUTS_MASK,
  });
}
