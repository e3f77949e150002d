import type { LanguageCode } from '@word-finder/engine/rules';
import { readDanishLexemes } from './languages/danish';
import { readDutchLexemes } from './languages/dutch';
import { ALL_SPELLINGS, SPELLINGS } from './languages/english';
import { readFrenchLexemes } from './languages/french';
import { readGermanLexemes } from './languages/german';
import { readItalianLexemes } from './languages/italian';
import { readBokmalLexemes, readNynorskLexemes } from './languages/norwegian';
import { readBrazilianLexemes, readEuropeanPortugueseLexemes } from './languages/portuguese';
import { readRomanianLexemes } from './languages/romanian';
import { readMexicanSpanishLexemes, readSpanishLexemes } from './languages/spanish';
import { readSwedishLexemes } from './languages/swedish';
import type { EnglishRecipe } from './selectEnglishEntries';
import type { FrequencyRecipe } from './selectEntries';
import { WORD_SOURCES, type Source } from './sources';

/** A list of the common words of the list `parentId`, which is built first. */
interface SubsetRecipe {
  parentId: string;
}

export interface DictionaryDefinition {
  id: string;
  language: LanguageCode;
  /** A BCP 47 tag. */
  locale: string;
  /** What distinguishes the list from the others of its language and variant. */
  edition: 'US' | 'GB' | 'CA' | 'MX' | 'BR' | 'PT' | 'nb' | 'nn' | 'family' | null;
  variant: 'tournament' | 'casual';
  source: Source;
  recipe: EnglishRecipe | FrequencyRecipe | SubsetRecipe;
}

type Edition = DictionaryDefinition['edition'];

function defineList(
  locale: string,
  variant: DictionaryDefinition['variant'],
  source: Source,
  recipe: DictionaryDefinition['recipe'],
  edition: Edition = null,
): DictionaryDefinition {
  const idPrefix = edition === 'family' ? `${locale}-family` : locale.toLowerCase();
  const [language] = source.languages;
  return { id: `${idPrefix}-${variant}`, language, locale, edition, variant, source, recipe };
}

function defineBothVariants(
  locale: string,
  source: Source,
  readLexemes: FrequencyRecipe['readLexemes'],
  edition: Edition = null,
): DictionaryDefinition[] {
  const tournament = defineList(locale, 'tournament', source, { readLexemes }, edition);
  return [tournament, defineList(locale, 'casual', source, { parentId: tournament.id }, edition)];
}

const ENGLISH_RECIPES = {
  international: { spellings: ALL_SPELLINGS, maxLevel: 80 },
  americanTournament: {
    spellings: [...SPELLINGS.american, ...SPELLINGS.rareAmerican],
    maxLevel: 70,
  },
  american: { spellings: SPELLINGS.american, maxLevel: 50 },
  british: { spellings: SPELLINGS.british, maxLevel: 55 },
  canadian: { spellings: SPELLINGS.canadian, maxLevel: 50 },
  family: { spellings: SPELLINGS.american, maxLevel: 35, isFamilySafe: true },
} satisfies Record<string, EnglishRecipe>;

/** The frequency list has few Mexican words, so this casual list is not restricted to it. */
const MEXICAN_RECIPE: FrequencyRecipe = { readLexemes: readMexicanSpanishLexemes };

/** The bundled lists, in the order of the Dictionary Picker. The first is the default. */
export const CATALOG: readonly DictionaryDefinition[] = [
  defineList('en', 'tournament', WORD_SOURCES.english, ENGLISH_RECIPES.international),
  defineList('en-US', 'tournament', WORD_SOURCES.english, ENGLISH_RECIPES.americanTournament, 'US'),
  defineList('en-US', 'casual', WORD_SOURCES.english, ENGLISH_RECIPES.american, 'US'),
  defineList('en-GB', 'casual', WORD_SOURCES.english, ENGLISH_RECIPES.british, 'GB'),
  defineList('en-CA', 'casual', WORD_SOURCES.english, ENGLISH_RECIPES.canadian, 'CA'),
  defineList('en', 'casual', WORD_SOURCES.english, ENGLISH_RECIPES.family, 'family'),
  ...defineBothVariants('es', WORD_SOURCES.spanish, readSpanishLexemes),
  defineList('es-MX', 'casual', WORD_SOURCES.mexicanSpanish, MEXICAN_RECIPE, 'MX'),
  ...defineBothVariants('fr', WORD_SOURCES.french, readFrenchLexemes),
  ...defineBothVariants('de', WORD_SOURCES.german, readGermanLexemes),
  ...defineBothVariants('it', WORD_SOURCES.italian, readItalianLexemes),
  ...defineBothVariants('pt-BR', WORD_SOURCES.brazilian, readBrazilianLexemes, 'BR'),
  ...defineBothVariants('pt-PT', WORD_SOURCES.portuguese, readEuropeanPortugueseLexemes, 'PT'),
  ...defineBothVariants('ro', WORD_SOURCES.romanian, readRomanianLexemes),
  ...defineBothVariants('nl', WORD_SOURCES.dutch, readDutchLexemes),
  ...defineBothVariants('nb', WORD_SOURCES.norwegian, readBokmalLexemes, 'nb'),
  defineList('nn', 'tournament', WORD_SOURCES.norwegian, { readLexemes: readNynorskLexemes }, 'nn'),
  ...defineBothVariants('sv', WORD_SOURCES.swedish, readSwedishLexemes),
  ...defineBothVariants('da', WORD_SOURCES.danish, readDanishLexemes),
];
