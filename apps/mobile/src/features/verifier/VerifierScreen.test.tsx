import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderScreen } from '../../../test/renderScreen';

const INPUT_LABEL = 'Words to check';

test('accepts an offensive word that results hide', async () => {
  await renderScreen('verifier', { words: [{ word: 'PENALTY', isOffensive: true }] });

  await enterText(INPUT_LABEL, 'penalty');

  expect(await screen.findByText('Valid')).toBeOnTheScreen();
});

test('rejects a word with a non-letter instead of stripping it', async () => {
  await renderScreen('verifier', { words: ['CANT'] });

  await enterText(INPUT_LABEL, "can't");

  expect(await screen.findByText('A playable word has only letters')).toBeOnTheScreen();
});

test('rejects a play if one of its words is invalid', async () => {
  await renderScreen('verifier', { words: ['CAT'] });

  await enterText(INPUT_LABEL, 'cat, tac');

  expect(await screen.findByText('Not valid')).toBeOnTheScreen();
});

test('looks in the other dictionaries with their own folding', async () => {
  await renderScreen('verifier', {
    wordsByDictionary: { 'de-casual': ['SCHON'], 'fr-casual': ['SCHON'] },
  });

  await enterText(INPUT_LABEL, 'schön');

  expect(await screen.findByText('Français')).toBeOnTheScreen();
  expect(screen.queryByText('Deutsch')).not.toBeOnTheScreen();
});

test('updates the verdict when the dictionary changes', async () => {
  await renderScreen('verifier', { words: ['THROUGH'] });
  await enterText(INPUT_LABEL, 'THROUGH');
  await screen.findByText('Valid');

  await pressControl(/^Dictionary:/);
  await enterText(/^Search/, 'spanish tournament');
  await pressControl(/^Tournament/, 'radio');

  expect(await screen.findByText('Not valid')).toBeOnTheScreen();
});
