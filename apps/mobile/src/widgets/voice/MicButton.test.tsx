import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderScreen } from '../../../test/renderScreen';
import { createTestSpeech } from '../../../test/speech.fake';

async function pressMic(speech, tool = 'wordFinder') {
  const services = await renderScreen(tool, {
    isSubscriber: true,
    isOnline: false,
    services: { speech },
  });
  await pressControl('Voice entry');
  return services;
}

test.each([
  ['wordFinder', 'QU#TE'],
  ['crossword', 'QU?TE'],
])('fills the field of %s with the spoken letters', async (tool, expectedText) => {
  await pressMic(createTestSpeech({ transcript: 'queue you blank tee ee' }), tool);

  expect(await screen.findByDisplayValue(expectedText)).toBeOnTheScreen();
});

test.each([
  [{ transcript: '' }, 'We didn’t catch that'],
  [{ permission: 'unavailable' }, 'Not available on this phone'],
])('explains the outcome of %j', async (speechOptions, expectedTitle) => {
  await pressMic(createTestSpeech(speechOptions));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('offers the system settings after a denied permission', async () => {
  const { device } = await pressMic(createTestSpeech({ permission: 'denied' }));

  await pressControl('Open settings');

  expect(device.openSystemSettings).toHaveBeenCalled();
});

test('hides the mic after a denied permission', async () => {
  await pressMic(createTestSpeech({ permission: 'denied' }));

  await pressControl('Close');

  await waitFor(() => expect(screen.queryByLabelText('Voice entry')).not.toBeOnTheScreen());
});

test('discards the transcript of a cancelled recording', async () => {
  let resolveTranscript;
  await pressMic({
    ...createTestSpeech(),
    recognizeSpeech: () => new Promise((resolve) => (resolveTranscript = resolve)),
  });

  await pressControl('Close');
  await act(async () => resolveTranscript('cat'));

  expect(screen.getByLabelText('Your rack')).toHaveDisplayValue('');
});
