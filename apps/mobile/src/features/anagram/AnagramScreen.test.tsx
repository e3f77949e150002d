import { screen } from '@testing-library/react-native';

import { enterText, renderScreen } from '../../../test/renderScreen';
import { expectListedWords } from '../../../test/results';

const words = ['IT', 'LIST', 'SILENT'];

test('lists the longest words first while the device is offline', async () => {
  await renderScreen('anagram', { words, isOnline: false });

  await enterText('Letters', 'LISTEN');

  await expectListedWords(['SILENT', 'LIST', 'IT']);
});

test('marks only the words that use every letter', async () => {
  await renderScreen('anagram', { words });

  await enterText('Letters', 'LISTEN');

  expect(await screen.findByLabelText(/, Anagram,/)).toHaveTextContent(/SILENT/);
});

test('omits two-letter words in Scramble', async () => {
  await renderScreen('scramble', { words });

  await enterText('Letters', 'LISTEN');

  await expectListedWords(['SILENT', 'LIST']);
});
