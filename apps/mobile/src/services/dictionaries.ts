import type { LanguageCode } from '@word-finder/engine/rules';

import manifest from '../../assets/dictionaries/manifest.json';
import type { ImportedList } from '../database/importedLists';
import { findSupportedLocale } from '../i18n/deviceLocale';
import type { Assets, FileStore } from './storage';

interface BundledDictionary {
  id: string;
  variant: 'tournament' | 'casual';
  language: LanguageCode;
  /** A BCP 47 tag. */
  locale: string;
  /** Distinguishes the dictionaries that have the same language and variant. */
  edition: 'US' | 'GB' | 'CA' | 'MX' | 'BR' | 'PT' | 'nb' | 'nn' | 'family' | null;
  wordCount: number;
  source: string;
}

export type Dictionary = BundledDictionary | (ImportedList & { variant: 'imported' });

/** In the Picker's order: the first dictionary of each language is its default. */
export const BUNDLED_DICTIONARIES = manifest as BundledDictionary[];

export function getDefaultDictionary(language: LanguageCode): Dictionary {
  return BUNDLED_DICTIONARIES.filter((dictionary) => dictionary.language === language)[0];
}

/** Returns the first dictionary whose locale includes the device's preferred supported locale. */
export function getDeviceDictionary(languageTags: readonly string[]): Dictionary {
  const { tag, language } = findSupportedLocale(languageTags);
  return (
    BUNDLED_DICTIONARIES.find(({ locale }) => tag.startsWith(locale)) ??
    getDefaultDictionary(language)
  );
}

/** Returns the path of a lexicon, in `Assets` if bundled and in the `FileStore` if imported. */
export function getLexiconPath(dictionaryId: string): string {
  return `dictionaries/${dictionaryId}.dawg`;
}

/** Resolves to the lexicon file of `dictionary` as a binary string. */
export async function readLexiconFile(
  { assets, files }: { assets: Assets; files: FileStore },
  dictionary: Dictionary,
): Promise<string> {
  const storage = dictionary.variant === 'imported' ? files : assets;
  return atob(await storage.readBase64(getLexiconPath(dictionary.id)));
}
