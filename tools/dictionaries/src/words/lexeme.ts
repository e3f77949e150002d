/** A headword and its inflections. */
export interface Lexeme {
  lemma: string;
  /** Includes `lemma` if that is a word by itself. */
  forms: string[];
}

export function createUninflectedLexeme(word: string): Lexeme {
  return { lemma: word, forms: [word] };
}

/** Keeps the forms that satisfy `predicate`, and the lexemes that still have a form. */
export function filterForms(
  lexemes: readonly Lexeme[],
  predicate: (form: string, lexeme: Lexeme) => boolean,
): Lexeme[] {
  return lexemes
    .map((lexeme) => ({ ...lexeme, forms: lexeme.forms.filter((form) => predicate(form, lexeme)) }))
    .filter(({ forms }) => forms.length > 0);
}

export function collectForms(lexemes: readonly Lexeme[]): Set<string> {
  const distinctForms = new Set<string>();
  for (const { forms } of lexemes) {
    forms.forEach((form) => distinctForms.add(form));
  }
  return distinctForms;
}
