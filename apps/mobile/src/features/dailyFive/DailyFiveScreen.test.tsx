import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestServices } from '../../../test/createTestServices';
import {
  enterText,
  pressControl,
  renderApp,
  renderScreen,
  restartApp,
} from '../../../test/renderScreen';
import { saveDailySession } from '../../database/dailySessions';

const words = ['CRANE', 'CABIN', 'COMMA', 'CACTI', 'MOIST'];

/** In `feedback`, `G` is green, `Y` is yellow and `-` is gray. */
async function enterFirstGuess(guess, feedback) {
  await enterText('Your guesses', guess);
  for (const [index, clue] of [...feedback].entries()) {
    for (let tapCount = 0; tapCount < '-YG'.indexOf(clue); tapCount++) {
      await pressControl(new RegExp(`guess 1, letter ${index + 1}`));
    }
  }
}

test('counts the words that fit the clues', async () => {
  await renderScreen('dailyFive', { words });

  await enterFirstGuess('CRANE', 'G-Y--');

  expect(await screen.findByText('2 words left')).toBeOnTheScreen();
});

test('ignores a partial row', async () => {
  await renderScreen('dailyFive', { words });

  await enterText('Your guesses', 'CRA');

  expect(await screen.findByText('5 words left')).toBeOnTheScreen();
});

test("announces a changed cell's letter, position and state", async () => {
  await renderScreen('dailyFive', { words });

  await enterFirstGuess('CRANE', '--Y--');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'A, guess 1, letter 3, in the wrong spot',
  );
});

test('shows the solved state for an all-green row', async () => {
  await renderScreen('dailyFive', { words });

  await enterFirstGuess('CRANE', 'GGGGG');

  expect(await screen.findByText('Solved in 1 guess!')).toBeOnTheScreen();
});

test('applies the colour change that brings words back', async () => {
  await renderScreen('dailyFive', { words });
  await enterFirstGuess('CRANE', '----Y');

  await pressControl('Change that colour');

  expect(await screen.findByRole('img', { name: 'MOIST' })).toBeOnTheScreen();
});

test('enters a suggestion as the next guess', async () => {
  await renderScreen('dailyFive', { words });

  await pressControl('Use: CABIN');

  expect(screen.getByLabelText('Your guesses')).toHaveDisplayValue('CABIN');
});

test('undoes the last row', async () => {
  await renderScreen('dailyFive', { words });
  await enterText('Your guesses', 'CRANE MOIST');

  await pressControl('Undo the last row');

  expect(screen.getByLabelText('Your guesses')).toHaveDisplayValue('CRANE');
});

test('clears the session with Reset', async () => {
  await renderScreen('dailyFive', { words });
  await enterText('Your guesses', 'CRANE');

  await pressControl('Reset');

  expect(screen.getByLabelText('Your guesses')).toHaveDisplayValue('');
});

test('keeps the letters and colours across a restart', async () => {
  const services = await renderScreen('dailyFive', { words });
  await enterFirstGuess('CRANE', 'G----');

  await restartApp(services, 'dailyFive');

  expect(await screen.findByLabelText('C, guess 1, letter 1, in the right spot')).toBeOnTheScreen();
});

test('discards the session of an earlier day', async () => {
  const services = await createTestServices({ words });
  await saveDailySession(services.database, {
    id: 'en',
    date: '2020-01-01',
    rows: [{ letters: 'C', colours: ['gray'] }],
    dictionaryId: 'en-tournament',
  });

  await renderApp(services, 'dailyFive');

  expect(await screen.findByLabelText('Your guesses')).toHaveDisplayValue('');
});

test('remembers the Fewest guesses tab', async () => {
  const services = await renderScreen('dailyFive', { words });
  await pressControl('Fewest guesses', 'tab');

  await restartApp(services, 'dailyFive');

  expect(await screen.findAllByText('Could be the answer')).not.toHaveLength(0);
});

test('hides the answer until the last hint', async () => {
  await renderScreen('dailyFive', { words, settings: { showsOnlyDailyHints: true } });
  await enterFirstGuess('MOIST', '-----');

  await pressControl(/^A letter/);
  await pressControl(/^Where it goes/);
  await pressControl(/^What it means/);

  expect(screen.getByText('a tall wading bird')).toBeOnTheScreen();
  expect(screen.queryByText('CRANE')).not.toBeOnTheScreen();
});

test('turns a green cell gray on a tap', async () => {
  await renderScreen('dailyFive', { words });
  await enterFirstGuess('CRANE', 'G----');

  await pressControl(/guess 1, letter 1/);

  expect(screen.getByLabelText('C, guess 1, letter 1, not in the word')).toBeOnTheScreen();
});
