import { screen } from '@testing-library/react-native';

import { pressControl, renderScreen, restartApp } from '../../../test/renderScreen';

function renderDetail(word) {
  return renderScreen('wordDetail', {
    params: { word },
    words: ['ACT', 'CAT', 'CATS', 'QUIET', 'SCAT'],
  });
}

test.each([
  ['CAT', 'Valid in English · Tournament'],
  ['TAC', 'Not valid in English · Tournament'],
])('states the validity of %s', async (word, expectedText) => {
  await renderDetail(word);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('names the base word of an inflection', async () => {
  await renderDetail('CATS');

  expect(await screen.findByText(/Form of cat: a small feline\./)).toBeOnTheScreen();
});

test('opens the word that a hook forms', async () => {
  await renderDetail('CAT');

  await pressControl('S + SCAT');

  expect(await screen.findByRole('img', { name: 'SCAT' })).toBeOnTheScreen();
});

test('keeps a favorite across a restart', async () => {
  const services = await renderDetail('CAT');
  await pressControl('Add to favorites');
  await screen.findByText('Remove favorite');

  await restartApp(services, 'history');
  await pressControl('Favorites', 'tab');

  expect(await screen.findByText('CAT')).toBeOnTheScreen();
});

test('removes a favorite on a second tap', async () => {
  await renderDetail('CAT');
  await pressControl('Add to favorites');

  await pressControl('Remove favorite');

  expect(await screen.findByText('Add to favorites')).toBeOnTheScreen();
});

test('tells the player when a favorite cannot be saved', async () => {
  const { database } = await renderDetail('CAT');
  jest.spyOn(database.adapter, 'batch').mockRejectedValue(new Error('database or disk is full'));

  await pressControl('Add to favorites');

  expect(await screen.findByText(/Couldn’t save that/)).toBeOnTheScreen();
});

test('copies the word', async () => {
  const { device } = await renderDetail('CAT');

  await pressControl('Copy');

  expect(device.copyText).toHaveBeenCalledWith('CAT');
});

test('shares the word with its score', async () => {
  const { device } = await renderDetail('CAT');

  await pressControl('Share');

  expect(device.shareText).toHaveBeenCalledWith('CAT · 5 points');
});

test('scores the tiles that it shows, plus the bingo bonus', async () => {
  await renderScreen('wordDetail', {
    params: { word: 'CARRO', dictionaryId: 'es-tournament', blankPositions: [4], bingoBonus: 50 },
  });

  expect(await screen.findByText('62')).toBeOnTheScreen();
});
