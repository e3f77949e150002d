export const LANGUAGE_CODES = [
  'en',
  'es',
  'fr',
  'de',
  'it',
  'pt',
  'ro',
  'nl',
  'no',
  'sv',
  'da',
] as const;

/** `no` covers both Bokmål and Nynorsk. */
export type LanguageCode = (typeof LANGUAGE_CODES)[number];

export interface Language {
  /** Uppercase letters in the language's alphabetical order. */
  letters: readonly string[];
  /** The members of `letters` outside A to Z. Folding preserves their diacritics. */
  extraLetters: readonly string[];
  /** The members of `letters` that are vowels. Y is one in French and the Nordic languages. */
  vowels: string;
  /** Letter pairs that are one tile in a board game. */
  digraphs: readonly string[];
  /** Maps a lowercase character to its folded form, where removing diacritics does not give it. */
  substitutions: Readonly<Record<string, string>>;
}

type LanguageOptions = Partial<Pick<Language, 'vowels' | 'digraphs' | 'substitutions'>>;

const BASIC_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const BASIC_SUBSTITUTIONS = { ß: 'SS', œ: 'OE', æ: 'AE', ø: 'O', ĳ: 'IJ' };

function createLanguage(
  alphabet: string,
  { vowels = 'AEIOU', digraphs = [], substitutions }: LanguageOptions = {},
): Language {
  const letters = [...alphabet];
  return {
    letters,
    extraLetters: letters.filter((letter) => !BASIC_LETTERS.includes(letter)),
    vowels,
    digraphs,
    substitutions: { ...BASIC_SUBSTITUTIONS, ...substitutions },
  };
}

const BASIC_LANGUAGE = createLanguage(BASIC_LETTERS);
const DANO_NORWEGIAN = createLanguage(`${BASIC_LETTERS}ÆØÅ`, {
  vowels: 'AEIOUYÆØÅ',
  substitutions: { ä: 'Æ', ö: 'Ø', ü: 'Y' },
});

export const LANGUAGES: Record<LanguageCode, Language> = {
  en: BASIC_LANGUAGE,
  es: createLanguage('ABCDEFGHIJKLMNÑOPQRSTUVWXYZ', { digraphs: ['CH', 'LL', 'RR'] }),
  fr: createLanguage(BASIC_LETTERS, { vowels: 'AEIOUY' }),
  de: createLanguage('AÄBCDEFGHIJKLMNOÖPQRSTUÜVWXYZ', { vowels: 'AÄEIOÖUÜ' }),
  it: BASIC_LANGUAGE,
  pt: createLanguage('ABCÇDEFGHIJKLMNOPQRSTUVWXYZ'),
  ro: BASIC_LANGUAGE,
  nl: BASIC_LANGUAGE,
  no: DANO_NORWEGIAN,
  sv: createLanguage(`${BASIC_LETTERS}ÅÄÖ`, {
    vowels: 'AEIOUYÅÄÖ',
    substitutions: { æ: 'Ä', ø: 'Ö', ü: 'Y' },
  }),
  da: DANO_NORWEGIAN,
};

export function getVowels(language: LanguageCode): string {
  return LANGUAGES[language].vowels;
}

export function getConsonants(language: LanguageCode): string {
  const { letters, vowels } = LANGUAGES[language];
  return letters.filter((letter) => !vowels.includes(letter)).join('');
}
