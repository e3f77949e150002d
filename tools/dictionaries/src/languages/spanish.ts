import { readHunspellPackage } from '../hunspell/readHunspellPackage';
import { readLines } from '../textFiles';
import { collectForms, filterForms, type Lexeme } from '../words/lexeme';

const DERIVATION_FLAGS = [...'ABCFHJKLMNOPQTU'];
const ENCLITIC_FLAG = /[^A-Za-z]/;
const REFLEXIVE_SUFFIX = /ndose$/;

const INFINITIVE_OR_GERUND_WITH_PRONOUNS = /^(.*?(?:[aei]r|ndo))(?:me|te|se|nos|os|l[aeo]s?){1,2}$/;
const IMPERATIVE_WITH_PRONOUNS = /[áéíóú].*(?:me|(?<!men|[ií]s)te|se|nos|l[aeo]s?)$/;
const ACUTE_ACCENT = /\u0301/g;
const LETTER_WITHOUT_TILE = /[kw]/;
const MIN_HEADWORD_LENGTH = 4;

/** Returns whether `word` is a verb form with attached pronouns, which no game accepts. */
export function hasEncliticPronoun(word: string, verbForms: ReadonlySet<string>): boolean {
  const unaccentedWord = word.normalize('NFD').replace(ACUTE_ACCENT, '').normalize('NFC');
  const [, host] = INFINITIVE_OR_GERUND_WITH_PRONOUNS.exec(unaccentedWord) ?? [];
  return verbForms.has(host) || IMPERATIVE_WITH_PRONOUNS.test(word);
}

function readSpanishPackage(packageName: string): Lexeme[] {
  const lexemes = readHunspellPackage(packageName, {
    derivationFlags: DERIVATION_FLAGS,
    isExcludedRule: ({ flag, strip, append }) =>
      ENCLITIC_FLAG.test(flag) || REFLEXIVE_SUFFIX.test(append) || (append === 'se' && !strip),
  });

  // The enclitic forms of irregular verbs are entries without flags.
  const words = collectForms(lexemes);
  return lexemes.filter(({ forms }) => forms.length > 1 || !hasEncliticPronoun(forms[0], words));
}

/** Returns `headword` with its plural, if its ending marks it as a regular noun or adjective. */
function inflectHeadword(headword: string): Lexeme {
  const forms = [headword];
  if (/[aeo]$/.test(headword) && !headword.endsWith('mente')) {
    forms.push(`${headword}s`);
  } else if (/(al|il|or|ón|ín|dad)$/.test(headword)) {
    forms.push(`${headword}es`);
  }
  return { lemma: headword, forms };
}

/** Returns the lexemes of `wspanish`, a list of lowercased headwords, that `lexemes` lacks. */
function readAdditionalHeadwords(debianDirectory: string, lexemes: readonly Lexeme[]): Lexeme[] {
  // Lowercasing makes the proper nouns of `lexemes` match, so that they are not added.
  const knownWords = new Set([...collectForms(lexemes)].map((word) => word.toLowerCase()));
  return readLines(debianDirectory, 'usr/share/dict/spanish')
    .map((headword) => headword.replace(/rse$/, 'r'))
    .filter((headword) => headword.length >= MIN_HEADWORD_LENGTH && !knownWords.has(headword))
    .map(inflectHeadword);
}

export function readSpanishLexemes(debianDirectory: string): Lexeme[] {
  const lexemes = ['dictionary-es', 'dictionary-es-mx', 'dictionary-es-ar'].flatMap(
    readSpanishPackage,
  );
  return filterForms(
    [...lexemes, ...readAdditionalHeadwords(debianDirectory, lexemes)],
    (form) => !LETTER_WITHOUT_TILE.test(form),
  );
}

export function readMexicanSpanishLexemes(): Lexeme[] {
  return readSpanishPackage('dictionary-es-mx');
}
