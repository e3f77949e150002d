import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderScreen } from '../../../test/renderScreen';
import { expectListedWords } from '../../../test/results';

const SPANISH = {
  settings: { dictionaryId: 'es-tournament' },
  wordsByDictionary: { 'es-tournament': ['COCHE', 'ECO', 'AÑO'] },
};

async function addFilter(name, text) {
  await pressControl(name);
  await enterText(name, text);
  await pressControl('Done');
}

describe('rack', () => {
  test('lists playable words by descending score', async () => {
    await renderScreen('wordFinder', { words: ['AT', 'CAT', 'DOG', 'TAX'] });

    await enterText('Your rack', 'c, a t x');

    await expectListedWords(['TAX', 'CAT', 'AT']);
  });

  test('labels a row with its score, blank and gloss', async () => {
    await renderScreen('wordFinder', { words: ['QUIET'] });

    await enterText('Your rack', 'QU?TE');

    expect(
      await screen.findByLabelText('QUIET, free of noise, 13 points, blank for I'),
    ).toBeOnTheScreen();
  });

  test('scores with the rule set from Settings', async () => {
    await renderScreen('wordFinder', { words: ['RETAINS'], settings: { ruleSetId: 'friends' } });

    await pressControl('Try RETINAS');

    expect(await screen.findByLabelText('RETAINS, +35, 43 points')).toBeOnTheScreen();
  });

  test('adds a blank with its key', async () => {
    await renderScreen('wordFinder', { words: ['CAT'] });
    await enterText('Your rack', 'CA');

    await pressControl('Add a blank');

    await expectListedWords(['CAT']);
  });

  test.each([
    ['CA7', 'We left out characters that can’t be used here.'],
    ['A###', 'You can use up to 2 blanks.'],
    ['ABCDEFGHIJKLMNOP', 'You can use up to 15 tiles.'],
  ])('explains what it omits from %s', async (rack, expectedNotice) => {
    await renderScreen('wordFinder');

    await enterText('Your rack', rack);

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  test('splits a Spanish digraph on a tap', async () => {
    await renderScreen('wordFinder', SPANISH);
    await enterText('Your rack', 'COCHE');
    await expectListedWords(['COCHE', 'ECO']);

    await pressControl('Split CH into two tiles');

    await expectListedWords(['ECO']);
  });

  test('adds an extra letter of the language with its key', async () => {
    await renderScreen('wordFinder', SPANISH);
    await enterText('Your rack', 'AO');

    await pressControl('Add Ñ');

    await expectListedWords(['AÑO']);
  });
});

describe('filters', () => {
  const words = ['ACT', 'AT', 'CAT', 'CATS'];

  test.each([
    ['Starts with', 'c', ['CATS', 'CAT']],
    ['Ends with', 'CT/S', ['CATS', 'ACT']],
    ['Contains', 'S', ['CATS']],
    ['Excludes', 'C', ['AT']],
    ['Pattern', '._T', ['ACT', 'CAT']],
  ])('applies "%s" with %s', async (name, text, expectedWords) => {
    await renderScreen('wordFinder', { words });

    await addFilter(name, text);

    await expectListedWords(expectedWords);
  });

  test('selects a length range with two taps', async () => {
    await renderScreen('wordFinder', { words });

    await pressControl('Length');
    await pressControl('3 letters', 'checkbox');
    await pressControl('2 letters', 'checkbox');
    await pressControl('Done');

    await expectListedWords(['ACT', 'CAT', 'AT']);
  });

  test('plays through the letters on the board', async () => {
    await renderScreen('wordFinder', { words });
    await enterText('Your rack', 'CAT');

    await addFilter('On board', 'S');

    await expectListedWords(['CATS']);
  });

  test('explains conflicting filters', async () => {
    await renderScreen('wordFinder', { words });

    await addFilter('Starts with', 'C');
    await addFilter('Excludes', 'C');

    expect(await screen.findByText(/can’t both have and leave out C/)).toBeOnTheScreen();
  });

  test('offers to remove the filter that leaves no word', async () => {
    await renderScreen('wordFinder', { words });
    await enterText('Your rack', 'AT');
    await addFilter('Starts with', 'T');

    await pressControl('Remove “Starts with T”');

    await expectListedWords(['AT']);
  });
});

describe('results', () => {
  test('sorts alphabetically on request', async () => {
    await renderScreen('wordFinder', { words: ['AT', 'TAX'] });
    await enterText('Your rack', 'TAX');

    await pressControl('Sort by: Highest score');
    await pressControl('Alphabetical', 'radio');

    await expectListedWords(['AT', 'TAX']);
  });

  test.each([
    [{}, ['AT']],
    [{ showsOffensiveWords: true }, ['TAX', 'AT']],
  ])('lists offensive words according to the settings %j', async (settings, expectedWords) => {
    await renderScreen('wordFinder', {
      words: ['AT', { word: 'TAX', isOffensive: true }],
      settings,
    });

    await enterText('Your rack', 'TAX');

    await expectListedWords(expectedWords);
  });

  test('shows skeleton rows while the dictionary loads', async () => {
    await renderScreen('wordFinder', {
      services: { assets: { readBase64: () => new Promise(() => undefined) } },
    });

    await enterText('Your rack', 'CAT');

    expect(await screen.findByLabelText('Opening the dictionary')).toBeOnTheScreen();
  });

  test('reports a corrupt dictionary file', async () => {
    await renderScreen('wordFinder', {
      services: { assets: { readBase64: async () => btoa('corrupt') } },
    });

    expect(await screen.findByText('Couldn’t open this dictionary')).toBeOnTheScreen();
  });
});
