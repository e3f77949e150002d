import { getDeviceDictionary } from './dictionaries';

test.each([
  [['en-US'], 'en-tournament'],
  [['de-AT', 'en-US'], 'de-tournament'],
  [['ja-JP', 'fr-CA'], 'fr-tournament'],
  [['pt-PT'], 'pt-pt-tournament'],
  [['nb-NO'], 'nb-tournament'],
  [['nn-NO'], 'nn-tournament'],
  [['ja-JP'], 'en-tournament'],
])('selects the dictionary for the device languages %j', (languageTags, expectedId) => {
  expect(getDeviceDictionary(languageTags).id).toBe(expectedId);
});
