import { screen } from '@testing-library/react-native';

import { pressControl, renderScreen } from '../../test/renderScreen';
import { TRANSLATIONS } from './translations';

test("follows the device's language for the interface and the dictionary at first launch", async () => {
  await renderScreen('home', { languageTags: ['de-CH'] });

  expect(
    screen.getByText(`Deutsch · ${TRANSLATIONS.de.dictionary.variants.tournament}`),
  ).toBeOnTheScreen();
});

test('switches to the language chosen in Settings', async () => {
  await renderScreen('settings');

  await pressControl(/^App language/);
  await pressControl('Română', 'radio');

  expect(await screen.findByText(TRANSLATIONS.ro.settings.appLanguage)).toBeOnTheScreen();
});
