import { ALL_SYMBOLS_MASK } from '../lexicon/lexicon';
import { getLetterMask, hasOneLetter, NO_SYMBOL } from '../lexicon/symbols';
import { LANGUAGES, type LanguageCode } from '../rules/languages';
import { MAX_WORD_LENGTH } from '../rules/tiles';
import { ACCEPT_ALL, createConstraint, REJECT_ALL, type Constraint } from './constraint';
import { getLengthsFrom, getLengthsUpTo } from './lengthMask';
import { requirePattern } from './patternConstraint';

/** Requires each letter of `letters` at least as often as it occurs there. */
export function requireLetters(letters: string, language: LanguageCode): Constraint {
  if (letters === '') {
    return ACCEPT_ALL;
  }
  const alphabet = LANGUAGES[language].letters;
  const letterMask = getLetterMask(letters, language);
  return createConstraint({
    key: `letters:${letters}`,
    isAccepting: false,
    significantLetters: letterMask,
    derive: (symbol) => requireLetters(letters.replace(alphabet[symbol], ''), language),
    lengths: letterMask === 0 ? 0 : getLengthsFrom(letters.length),
    requiredLetters: letterMask,
  });
}

/** Requires from `minCount` to `maxCount` occurrences of the letters in `letterMask`, in total. */
export function requireCount(letterMask: number, minCount: number, maxCount: number): Constraint {
  const hasMaxCount = maxCount < MAX_WORD_LENGTH;
  if (maxCount < minCount) {
    return REJECT_ALL;
  }
  if (minCount === 0 && !hasMaxCount) {
    return ACCEPT_ALL;
  }
  const constraint: Constraint = createConstraint({
    key: `count:${letterMask},${minCount},${maxCount}`,
    isAccepting: minCount === 0,
    significantLetters: letterMask,
    derive: (symbol) =>
      letterMask & (1 << symbol)
        ? requireCount(letterMask, Math.max(minCount - 1, 0), hasMaxCount ? maxCount - 1 : maxCount)
        : constraint,
    lengths: getLengthsFrom(minCount),
    requiredLetters: minCount > 0 && hasOneLetter(letterMask) ? letterMask : 0,
    alternativeLetters: minCount > 0 ? letterMask : 0,
    lastLetters: maxCount === 0 ? ALL_SYMBOLS_MASK & ~letterMask : ALL_SYMBOLS_MASK,
    letterCount: {
      letters: letterMask,
      counts: getLengthsFrom(minCount) & getLengthsUpTo(maxCount),
    },
  });
  return constraint;
}

export function requireDoubleLetter(previousSymbol = NO_SYMBOL): Constraint {
  return createConstraint({
    key: `double:${previousSymbol}`,
    isAccepting: false,
    significantLetters: ALL_SYMBOLS_MASK,
    derive: (symbol) => (symbol === previousSymbol ? ACCEPT_ALL : requireDoubleLetter(symbol)),
  });
}

export function requireInitialDoubleLetter(): Constraint {
  return createConstraint({
    key: 'initialDouble',
    isAccepting: false,
    significantLetters: ALL_SYMBOLS_MASK,
    derive: (symbol) => requirePattern([1 << symbol, '*']),
  });
}

export function requireFinalDoubleLetter(previousSymbol = NO_SYMBOL, isDouble = false): Constraint {
  return createConstraint({
    key: `finalDouble:${previousSymbol},${isDouble}`,
    isAccepting: isDouble,
    significantLetters: ALL_SYMBOLS_MASK,
    derive: (symbol) => requireFinalDoubleLetter(symbol, symbol === previousSymbol),
    lengths: getLengthsFrom(isDouble ? 0 : 1),
  });
}

export function requireSameFirstAndLastLetter(): Constraint {
  return createConstraint({
    key: 'sameFirstAndLast',
    isAccepting: false,
    significantLetters: ALL_SYMBOLS_MASK,
    derive: (symbol) => requirePattern(['*', 1 << symbol]),
  });
}
