import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderScreen, restartApp } from '../../../test/renderScreen';
import { expectListedWords } from '../../../test/results';

const INPUT_LABEL = 'Seven letters, centre first';
const words = [{ word: 'PLAN', tier: 0 }, 'PAINT', 'PLAINTIFF'];

test('lists the words that contain the center letter, common ones first', async () => {
  await renderScreen('honeycomb', { words });

  await enterText(INPUT_LABEL, 'LAPINTF');

  await expectListedWords(['PLAN', 'PLAINTIFF']);
});

test('leads with the pangrams in Pangram', async () => {
  await renderScreen('pangram', { words });

  await enterText(INPUT_LABEL, 'LAPINTF');

  await expectListedWords(['PLAINTIFF', 'PLAN']);
});

test('makes a tapped letter the center', async () => {
  await renderScreen('honeycomb', { words });
  await enterText(INPUT_LABEL, 'LAPINTF');

  await pressControl('Move F to the centre');

  await expectListedWords(['PLAINTIFF']);
});

test('explains a repeated letter', async () => {
  await renderScreen('honeycomb');

  await enterText(INPUT_LABEL, 'LAL');

  expect(screen.getByText('Each letter goes in only once.')).toBeOnTheScreen();
});

test('remembers the hints view across a restart', async () => {
  const services = await renderScreen('honeycomb', { words });
  await enterText(INPUT_LABEL, 'LAPINTF');
  await pressControl('Hints only', 'tab');
  await screen.findByText('PL × 2');

  await restartApp(services, 'honeycomb');
  await enterText(INPUT_LABEL, 'LAPINTF');

  expect(await screen.findByText('PL × 2')).toBeOnTheScreen();
  expect(screen.queryByText('PLAN')).not.toBeOnTheScreen();
});

test('reveals one word for a tap on its first two letters', async () => {
  await renderScreen('honeycomb', { words, settings: { showsOnlyHoneycombHints: true } });
  await enterText(INPUT_LABEL, 'LAPINTF');

  await pressControl('PL × 2');

  expect(screen.getByText('PLAN')).toBeOnTheScreen();
  expect(screen.queryByText('PLAINTIFF')).not.toBeOnTheScreen();
});
