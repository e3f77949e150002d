import { fireEvent, act, screen } from '@testing-library/react-native';

import { createTestCamera } from '../../../test/camera.fake';
import { createFailingRequest } from '../../../test/coachApi.fake';
import { createTestGame } from '../../../test/games';
import { enterText, pressControl, renderScreen, restartApp } from '../../../test/renderScreen';
import { createMemoryFileStore } from '../../../test/storage.fake';
import { saveGame } from '../../database/games';

const READ_BOARD_LABEL = 'Board: CAT, H8 across';

async function takePhoto() {
  await screen.findByText('Fit all four corners in the frame');
  await pressControl('Take photo');
}

test('goes from a photo to the best plays', async () => {
  await renderScreen('boardCoach', {
    words: ['CAT', 'CATS'],
    services: { camera: createTestCamera('undetermined') },
  });

  await pressControl('Continue');
  await takePhoto();
  await enterText('Your rack', 'S');
  await pressControl('Find best plays');

  expect(await screen.findByLabelText(/^CATS, .*, 6 points/)).toBeOnTheScreen();
});

test('asks before deleting a board that used a scan', async () => {
  const services = await renderScreen('boardCoach');
  await takePhoto();
  await screen.findByLabelText(READ_BOARD_LABEL);
  await restartApp(services, 'games');

  await fireEvent(
    await screen.findByRole('button', { name: /^Board ready/ }),
    'accessibilityAction',
  );

  expect(screen.getByText('Delete this board?')).toBeOnTheScreen();
});

test('offers the photo library when the camera is denied', async () => {
  await renderScreen('boardCoach', { services: { camera: createTestCamera('denied') } });

  await pressControl('Choose a photo');

  expect(await screen.findByLabelText(READ_BOARD_LABEL)).toBeOnTheScreen();
});

test('opens the Paywall instead of taking a photo without a credit', async () => {
  const storedFiles = new Map();
  await renderScreen('boardCoach', {
    balance: { freeScanAvailable: false },
    services: { files: createMemoryFileStore(storedFiles) },
  });

  await takePhoto();

  expect(await screen.findByText('Unlimited board scans')).toBeOnTheScreen();
  expect(storedFiles.size).toBe(0);
});

test('stops the camera while another screen covers it', async () => {
  const camera = createTestCamera();
  await renderScreen('boardCoach', { balance: { freeScanAvailable: false }, services: { camera } });

  await takePhoto();

  expect(camera.state.isActive).toBe(false);
});

test('reports a photo that does not fit on the disk', async () => {
  await renderScreen('boardCoach', {
    services: { files: { writeBase64: () => Promise.reject(new Error('ENOSPC')) } },
  });

  await takePhoto();

  expect(await screen.findByText(/Couldn’t get that photo/)).toBeOnTheScreen();
});

test.each([
  ['too_blurred', 'That photo is too blurry'],
  ['rate_limited', 'Busy, try again'],
])('explains the scan failure %s', async (code, expectedTitle) => {
  await renderScreen('boardCoach', { coachApi: { scanBoard: createFailingRequest(code) } });

  await takePhoto();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('offers a photo that was saved offline on Home', async () => {
  const services = await renderScreen('boardCoach', { isOnline: false });
  await takePhoto();
  await screen.findByText('Needs connection — your photo is saved');

  await restartApp(services, 'home');
  await services.device.setOnline(true);
  await pressControl(/Photo not read yet/);

  expect(await screen.findByLabelText(READ_BOARD_LABEL)).toBeOnTheScreen();
});

test('keeps the turns that were played after a saved photo was taken', async () => {
  const services = await renderScreen('boardCoach', {
    params: { game: createTestGame('CAT') },
    isOnline: false,
  });
  await takePhoto();
  await pressControl('Come back later');
  await act(() => saveGame(services.database, createTestGame('CATS')));

  await services.device.setOnline(true);
  await pressControl(/Photo not read yet/);
  await pressControl('Find best plays');
  await screen.findByText('Add your tiles');
  await restartApp(services, 'games');

  expect(await screen.findByRole('button', { name: /^CATS/ })).toBeOnTheScreen();
});

test('resumes a saved photo in the dictionary that was active when it was taken', async () => {
  const services = await renderScreen('boardCoach', {
    params: { game: createTestGame('CAT', { dictionaryId: 'en-tournament' }) },
    settings: { dictionaryId: 'es-tournament' },
  });
  await takePhoto();
  await screen.findByLabelText(READ_BOARD_LABEL);

  await restartApp(services, 'home');
  await pressControl(/Board ready to check/);

  expect(await screen.findByLabelText(READ_BOARD_LABEL)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Dictionary: Español/ })).toBeOnTheScreen();
});

test('ignores a second tap while the photo library is open', async () => {
  let resolvePhoto;
  const pickPhoto = jest.fn(() => new Promise((resolve) => (resolvePhoto = resolve)));
  await renderScreen('boardCoach', { services: { photoLibrary: { pickPhoto } } });
  await screen.findByText('Fit all four corners in the frame');
  await pressControl('Photos');
  await screen.findByRole('button', { name: 'Take photo', disabled: true });

  await pressControl('Photos');
  await act(async () => resolvePhoto(null));

  expect(pickPhoto).toHaveBeenCalledTimes(1);
});

test.each([
  ['QU#TE', 'QU#TE'],
  ['ABCDEFGH', ''],
])('prefills the Word Finder rack %s as "%s"', async (finderRack, expectedRack) => {
  const services = await renderScreen('wordFinder');
  await enterText('Your rack', finderRack);

  await restartApp(services, 'boardCoach');
  await pressControl('Type it in');

  expect(await screen.findByLabelText('Your rack')).toHaveDisplayValue(expectedRack);
});
