import { getConsonants, getVowels, LANGUAGE_CODES, LANGUAGES } from './languages';

test.each(LANGUAGE_CODES)(
  'partitions the alphabet of %s into vowels and consonants',
  (language) => {
    const letters = [...getVowels(language), ...getConsonants(language)];

    expect(letters.sort()).toEqual([...LANGUAGES[language].letters].sort());
  },
);

test('counts Y as a vowel only in French and the Nordic languages', () => {
  const languages = LANGUAGE_CODES.filter((language) => getVowels(language).includes('Y'));

  expect(languages).toEqual(['fr', 'no', 'sv', 'da']);
});
