import { LANGUAGE_CODES } from '@word-finder/engine/rules';

import { TRANSLATIONS } from './translations';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join();
}

const englishTexts = new Map(flattenTexts(TRANSLATIONS.en));

describe.each(LANGUAGE_CODES.filter((language) => language !== 'en'))('%s', (language) => {
  const texts = new Map(flattenTexts(TRANSLATIONS[language]));

  test('has the placeholders of English', () => {
    const mismatches = [...texts].filter(
      ([key, text]) =>
        getPlaceholders(text) !==
        getPlaceholders(englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'))),
    );

    expect(mismatches).toEqual([]);
  });

  test('has a plural form for every count up to 200', () => {
    const pluralRules = new Intl.PluralRules(language);
    const forms = [
      ...new Set(Array.from({ length: 201 }, (_, count) => pluralRules.select(count))),
    ];
    const expectedKeys = [...englishTexts.keys()]
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

    expect(expectedKeys.filter((key) => !texts.has(key))).toEqual([]);
  });

  test('leaves no phrase of three or more words in English', () => {
    const untranslatedTexts = [...texts].filter(
      ([key, text]) => text === englishTexts.get(key) && /(\p{L}+ ){2}\p{L}/u.test(text),
    );

    expect(untranslatedTexts).toEqual([]);
  });
});
