import type { LanguageCode } from '../rules/languages';
import { SPOKEN_TABLES } from './spokenTables';

export interface SpokenTerm {
  /** Lowercase words, separated by one space. */
  phrase: string;
  type: 'letterName' | 'number' | 'blank' | 'star' | 'double' | 'conjunction' | 'exampleMarker';
  /** The letters of a `letterName` or the digits of a `number`; otherwise empty. */
  value: string;
}

function createTerms(synonyms: string, type: SpokenTerm['type'], value = ''): SpokenTerm[] {
  return synonyms
    .trim()
    .split(/\s+/)
    .map((synonym) => ({ phrase: synonym.replace(/-/g, ' '), type, value }));
}

/** Returns the phrases with which a speaker of `language` spells letters aloud. */
export function getSpokenTerms(language: LanguageCode): SpokenTerm[] {
  const table = SPOKEN_TABLES[language];
  return [
    ...table.letterNames.split(',').flatMap((entry) => {
      const [letters, ...names] = entry.trim().split(/\s+/);
      return createTerms(names.join(' '), 'letterName', letters);
    }),
    ...table.numbers
      .split(',')
      .flatMap((names, index) => createTerms(names, 'number', String(index + 1))),
    ...createTerms(table.blanks, 'blank'),
    ...createTerms(table.stars, 'star'),
    ...createTerms(table.doubles, 'double'),
    ...createTerms(table.conjunctions, 'conjunction'),
    ...createTerms(table.exampleMarkers, 'exampleMarker'),
  ];
}
