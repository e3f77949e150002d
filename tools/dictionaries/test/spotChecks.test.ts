import { lookupWordInFile, RAREST_TIER } from '@word-finder/engine/lexicon';
import { foldText } from '@word-finder/engine/rules';
import { readLexiconFile, readManifest } from '../src/compiledLists';
import SPOT_CHECKS from './spotChecks.json';

/** Returns the space-separated `words` whose entry in the list, or `null`, satisfies `predicate`. */
function findWords(dictionaryId, words, predicate) {
  const { language } = readManifest().find(({ id }) => id === dictionaryId);
  const file = readLexiconFile(dictionaryId);
  return words
    .split(' ')
    .filter((word) => predicate(lookupWordInFile(file, foldText(word, language))));
}

const findAbsentWords = (id, words) => findWords(id, words, (entry) => entry === null);
const findPresentWords = (id, words) => findWords(id, words, (entry) => entry !== null);

describe.each(SPOT_CHECKS)('$dictionaryId', ({ dictionaryId, valid, invalid }) => {
  test('has everyday words and their inflections', () => {
    expect(findAbsentWords(dictionaryId, valid)).toEqual([]);
  });

  test('has no name, abbreviation or roman numeral', () => {
    expect(findPresentWords(dictionaryId, invalid)).toEqual([]);
  });
});

test.each([
  ['en-us-casual', 'newer words', 'app admin cyber selfie podcast'],
  ['en-us-casual', 'American spellings', 'color center'],
  ['en-gb-casual', 'British spellings', 'colour centre realise'],
  ['en-ca-casual', 'Canadian spellings', 'colour centre realize'],
  ['en-tournament', 'words without a vowel', 'nth cwm psst'],
  ['es-mx-casual', 'words with K', 'kilo kilómetro'],
  ['es-mx-casual', 'words that resemble enclitic forms', 'miércoles isósceles'],
  ['nb-tournament', 'words with AE or OE', 'noen poeng firmaet'],
  ['nb-tournament', 'passives', 'spises kjøpes'],
  ['nn-tournament', 'Nynorsk words', 'eg ikkje kyrkje'],
  ['sv-tournament', 'passives', 'talas talades finns fanns'],
  ['da-tournament', 'passives', 'spises købes'],
  ['da-tournament', 'a word that is also a roman numeral', 'liv'],
])('%s has %s', (id, _description, words) => {
  expect(findAbsentWords(id, words)).toEqual([]);
});

test.each([
  ['en-us-casual', 'British spelling', 'colour realise'],
  ['en-gb-casual', 'American spelling', 'color flavor'],
  ['en-family-casual', 'adult word', 'orgasm pornography'],
  ['es-tournament', 'enclitic form', 'comerse dándole haberlo'],
  ['it-tournament', 'enclitic form', 'mangiarsi mangiandosi'],
  ['nb-tournament', 'Nynorsk word', 'eg ikkje'],
  ['nb-tournament', 'genitive', 'bøkenes sykkelens'],
  ['sv-tournament', 'genitive', 'böckernas cykelns'],
  ['da-tournament', 'genitive', 'bøgernes cyklens'],
])('%s has no %s', (id, _description, words) => {
  expect(findPresentWords(id, words)).toEqual([]);
});

test.each([
  ['en-tournament', 'walked houses happiest'],
  ['es-tournament', 'hablaríais comiesen'],
  ['fr-tournament', 'mangeassent parlerions'],
  ['de-tournament', 'spieltest freundlichem'],
  ['it-tournament', 'mangereste parlassimo'],
  ['pt-br-tournament', 'falaríeis comêssemos'],
  ['ro-tournament', 'caselor frumoaselor'],
  ['nl-tournament', 'fietsjes stoeltjes'],
  ['nb-tournament', 'stolene vinduer'],
  ['sv-tournament', 'stolarna cykeln'],
  ['da-tournament', 'æblerne stolene'],
])('%s does not rank the inflections of a common lemma as rare', (id, words) => {
  expect(findWords(id, words, (entry) => entry.tier === RAREST_TIER)).toEqual([]);
});

describe.each([
  ['en-tournament', 'fuck motherfuckers shitting', 'shiitake niggle cocktail spice raccoon'],
  ['es-tournament', 'puta putas jodiendo', 'disputa folleto follaje'],
  ['fr-tournament', 'putain enculés merdique', 'conte salopette unique'],
  ['de-tournament', 'Scheiße gefickt Arschlöcher', 'Marsch Barsch schlampig'],
  ['it-tournament', 'cazzo stronzate fottuti', 'inculcare cazzuola fico'],
  ['pt-br-tournament', 'caralho fodendo putas', 'disputa porrada computador'],
  ['ro-tournament', 'futut curvele căcatul', 'cacao pulbere curbă'],
  ['nl-tournament', 'klootzakken geneukt hoeren', 'negeren hoera lullig'],
  ['nb-tournament', 'fitta knuller jævla', 'negere puls horisont'],
  ['sv-tournament', 'fittan knullade jävlar', 'maneger runkalender horisont'],
  ['da-tournament', 'røvhuller kneppede luderen', 'negere røver pikant'],
])('%s', (id, offensiveWords, harmlessWords) => {
  test('flags obscenities and their inflections', () => {
    expect(findWords(id, offensiveWords, (entry) => !entry.isOffensive)).toEqual([]);
  });

  test('does not flag harmless words that resemble offensive ones', () => {
    expect(findWords(id, harmlessWords, (entry) => entry.isOffensive)).toEqual([]);
  });
});
