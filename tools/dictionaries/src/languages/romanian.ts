import { foldText } from '@word-finder/engine/rules';
import type { AffixRule } from '../hunspell/parseAffixFile';
import { readHunspellPackage } from '../hunspell/readHunspellPackage';
import { readFrequencyList } from '../words/frequency';
import { collectForms, filterForms, type Lexeme } from '../words/lexeme';

const VERB_FLAGS = [...'BEHIK'];

/** Matches the colloquial article -u for -ul, as in `omu`. */
function isElidedArticle({ flag, strip, append }: AffixRule): boolean {
  return append === `${strip}u` && !VERB_FLAGS.includes(flag);
}

/**
 * The source allows re- on every verb, ne- on every adjective and -u on every masculine noun. Of
 * those forms, only the frequent ones are kept.
 */
export function readRomanianLexemes(): Lexeme[] {
  const standardWords = collectForms(
    readHunspellPackage('dictionary-ro', {
      isExcludedRule: (rule) => rule.kind === 'prefix' || isElidedArticle(rule),
    }),
  );
  const frequentWords = new Set(readFrequencyList('ro').map((word) => foldText(word, 'ro')));
  return filterForms(
    readHunspellPackage('dictionary-ro'),
    (form) => standardWords.has(form) || frequentWords.has(foldText(form, 'ro')),
  );
}
