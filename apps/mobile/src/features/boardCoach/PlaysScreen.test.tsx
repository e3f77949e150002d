import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { parseGrid } from '@word-finder/engine/board';
import { BackHandler } from 'react-native';

import { createTestServices } from '../../../test/createTestServices';
import { createTestGame } from '../../../test/games';
import { enterText, pressControl, renderApp, restartApp } from '../../../test/renderScreen';
import { coachPlaysTable } from '../../database/coachPlays';
import { saveGame } from '../../database/games';

async function renderPlays(gameOverrides = {}, settings = {}) {
  const services = await createTestServices({
    words: ['CAT', 'CATS'],
    wordsByDictionary: { 'en-family-casual': ['SCAT'], 'en-us-casual': ['CATS', 'SCAT'] },
    settings,
  });
  const game = createTestGame('CAT', { rack: 'SQ', ...gameOverrides });
  await saveGame(services.database, game);
  await renderApp(services, 'plays', { gameId: game.id });
  return services;
}

test('describes a play in one sentence', async () => {
  await renderPlays();

  expect(await screen.findByLabelText('CATS, H8 across, Keeps Q, 6 points')).toBeOnTheScreen();
});

test('opens the selected play to its score breakdown', async () => {
  await renderPlays();

  await pressControl(/^CATS/);

  expect(screen.getByText('3 + 1 + 1 + 1')).toBeOnTheScreen();
});

test('keeps the selected play after Word Detail closes', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderPlays({}, { dictionaryId: 'en-us-casual' });
  await pressControl(/^SCAT/);
  await pressControl(/^SCAT/);
  await pressControl(/1 \+ 3 \+ 1 \+ 1/);
  await screen.findByText(/^Valid in/);

  await act(() => void addBackListener.mock.lastCall[1]());
  await pressControl('I played this');

  expect(screen.getByLabelText('Board: SCAT, G8 across')).toBeOnTheScreen();
});

test('saves the played word and the leftover tiles', async () => {
  const services = await renderPlays();
  await pressControl('I played this');

  await restartApp(services, 'games');
  await pressControl(/^CATS/);
  await pressControl('Edit');

  expect(screen.getByLabelText('Your rack')).toHaveDisplayValue('Q');
});

test('takes a play back with Undo', async () => {
  await renderPlays();
  await pressControl('I played this');

  await pressControl('Undo');

  expect(screen.getByLabelText('Board: CAT, H8 across')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your rack')).toHaveDisplayValue('SQ');
});

test('recomputes the plays for another rule set', async () => {
  await renderPlays();
  await pressControl('Edit');

  await pressControl('Rule set: Classic');
  await pressControl(/^Feud/, 'radio');
  await pressControl('Find best plays');

  expect(await screen.findByLabelText(/^CATS, .*, 7 points/)).toBeOnTheScreen();
});

test('recomputes the plays for another dictionary', async () => {
  await renderPlays();
  await pressControl('Edit');

  await pressControl(/^Dictionary:/);
  await enterText(/^Search/, 'family');
  await pressControl(/^Casual/, 'radio');
  await pressControl('Find best plays');

  expect(await screen.findByLabelText(/^SCAT, .*, 6 points/)).toBeOnTheScreen();
});

test('stores the latest analysis of a typed board without a scan', async () => {
  const { database } = await renderPlays();

  await waitFor(async () =>
    expect(await coachPlaysTable.getRows(database)).toMatchObject([{ word: 'CATS', scanId: null }]),
  );
});

test.each([
  ['an empty rack', { rack: '' }, 'Add your tiles'],
  ['unplayable tiles', { rack: 'VVWWCCQ' }, 'No play with these tiles'],
  ['a full board', { grid: parseGrid(Array(15).fill('A'.repeat(15))) }, 'The board is full'],
])('explains why there is no play with %s', async (_, gameOverrides, expectedTitle) => {
  await renderPlays(gameOverrides);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('advises an exchange in Smartest', async () => {
  await renderPlays({ rack: 'VVWWCUQ' });

  await pressControl('Smartest', 'tab');

  expect(await screen.findByText(/^Swapping .* is better than any play/)).toBeOnTheScreen();
});

test('counts the tiles not yet seen', async () => {
  await renderPlays();

  await pressControl('Tiles not yet seen');

  expect(screen.getByLabelText('S × 3')).toBeOnTheScreen();
});

test('keeps the play off the board until the last hint', async () => {
  await renderPlays({}, { showsOnlyPlayHints: true });

  await pressControl(/^The best score/);
  await pressControl(/^Where it goes/);
  await pressControl(/^Length and first letter/);

  expect(screen.getByText('4 letters · Starts with C')).toBeOnTheScreen();
  expect(screen.getByTestId('K8')).not.toHaveTextContent('S');
});

test('deletes a saved game', async () => {
  await restartApp(await renderPlays(), 'games');

  await fireEvent(await screen.findByRole('button', { name: /^CAT/ }), 'accessibilityAction');

  expect(await screen.findByText('No saved games')).toBeOnTheScreen();
});
