import { screen } from '@testing-library/react-native';

import { enterText, renderScreen } from '../../../test/renderScreen';

test('lists 30 dictionaries', async () => {
  await renderScreen('dictionaryPicker');

  expect(screen.getAllByRole('radio')).toHaveLength(30);
});

test('finds a language typed without its diacritics', async () => {
  await renderScreen('dictionaryPicker');

  await enterText(/^Search/, 'francais');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('explains a search without a match', async () => {
  await renderScreen('dictionaryPicker');

  await enterText(/^Search/, 'klingon (');

  expect(screen.getByText('No dictionary matches')).toBeOnTheScreen();
});
