import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTestGame } from '../../../test/games';
import { enterText, pressControl, renderScreen, restartApp } from '../../../test/renderScreen';

const INPUT_LABEL = 'Letters for the board';

function renderEditor(centerWord = '', options = {}) {
  return renderScreen('boardEditor', {
    params: { game: createTestGame(centerWord) },
    words: ['CAT', 'CUT', 'ZOO', 'ZOOS'],
    ...options,
  });
}

async function tapSquare(name) {
  await fireEvent.press(screen.getByTestId(name));
}

async function typeAt(squareName, text) {
  await tapSquare(squareName);
  await enterText(INPUT_LABEL, text);
}

test('types a word across from the tapped square', async () => {
  await renderEditor();

  await typeAt('G8', 'cat');

  expect(screen.getByLabelText('Board: CAT, G8 across')).toBeOnTheScreen();
});

test('types down after a second tap on the square', async () => {
  await renderEditor();
  await tapSquare('H7');

  await typeAt('H7', 'cat');

  expect(screen.getByLabelText('Board: CAT, H7 down')).toBeOnTheScreen();
});

test('stops at the edge of the board', async () => {
  await renderEditor();

  await typeAt('N8', 'cat');

  expect(screen.getByLabelText('Board: CA, N8 across')).toBeOnTheScreen();
});

test('restores an overwritten tile on backspace', async () => {
  await renderEditor('CAT');
  await typeAt('H8', 'B');

  await enterText(INPUT_LABEL, ' ');

  expect(screen.getByLabelText('Board: CAT, H8 across')).toBeOnTheScreen();
});

test('erases the selected tile', async () => {
  await renderEditor('CAT');
  await tapSquare('H8');

  await pressControl('Erase');

  expect(screen.getByLabelText('Board: AT, I8 across')).toBeOnTheScreen();
});

test('undoes a typed word in one step', async () => {
  await renderEditor();
  await typeAt('H8', 'CA');
  await enterText(INPUT_LABEL, 'CAT');

  await pressControl('Undo');

  expect(screen.getByLabelText('Empty board')).toBeOnTheScreen();
});

test('puts a Spanish digraph on one square', async () => {
  await renderEditor('', { settings: { dictionaryId: 'es-tournament' } });

  await typeAt('H8', 'carro');

  expect(screen.getByTestId('J8')).toHaveTextContent('RR');
});

test('flags an unknown word', async () => {
  await renderEditor('TAC');

  expect(await screen.findByText('Not in this dictionary: TAC')).toBeOnTheScreen();
});

test('asks for the letter of an unknown blank before searching', async () => {
  await renderEditor('C?T');

  await pressControl('Find best plays');
  await pressControl('U');

  expect(screen.getByLabelText('Board: CUT, H8 across')).toBeOnTheScreen();
});

test('scores a blank on the board as 0 after a restart', async () => {
  const services = await renderEditor('ZOO');
  await enterText('Your rack', 'S');
  await tapSquare('H8');
  await pressControl('Blank', 'checkbox');

  await restartApp(services, 'home');
  await pressControl(/^Continue/);

  expect(await screen.findByLabelText(/^ZOOS, .*, 3 points/)).toBeOnTheScreen();
});

test("closes the square editor on Android's back action", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderEditor();
  await tapSquare('H8');

  await act(() => void addListener.mock.lastCall[1]());

  expect(screen.getByRole('button', { name: 'Find best plays' })).toBeOnTheScreen();
});

test('erases the previous tile on backspace in an empty square', async () => {
  await renderEditor('CAT');
  await tapSquare('K8');

  await enterText(INPUT_LABEL, '');

  expect(screen.getByLabelText('Board: CA, H8 across')).toBeOnTheScreen();
});
