import { collectForms, createUninflectedLexeme, type Lexeme } from './lexeme';

export interface Paradigm {
  /** The ending that is removed from a lemma to give its stem. */
  lemmaEnding: string;
  formEndings: readonly string[];
}

/** A shorter stem mostly matches unrelated words. */
const MIN_STEM_LENGTH = 3;

function inflectLemma(lemma: string, { lemmaEnding, formEndings }: Paradigm): string[] {
  const stem = lemma.slice(0, lemma.length - lemmaEnding.length);
  const isApplicable = lemma.endsWith(lemmaEnding) && stem.length >= MIN_STEM_LENGTH;
  return isApplicable ? formEndings.map((ending) => stem + ending) : [];
}

/**
 * Infers the lexemes of a source that does not mark inflections. Their forms are exactly `words`,
 * so a wrong group changes a commonness tier and never adds a word.
 */
export function groupByEndings(
  words: ReadonlySet<string>,
  paradigms: readonly Paradigm[],
): Lexeme[] {
  const inflectedLexemes = [...words].flatMap((lemma) => {
    const inflections = paradigms
      .flatMap((paradigm) => inflectLemma(lemma, paradigm))
      .filter((form) => words.has(form));
    return inflections.length > 0 ? [{ lemma, forms: [lemma, ...inflections] }] : [];
  });
  const groupedWords = collectForms(inflectedLexemes);
  const remainingWords = [...words].filter((word) => !groupedWords.has(word));

  return [...inflectedLexemes, ...remainingWords.map(createUninflectedLexeme)];
}
