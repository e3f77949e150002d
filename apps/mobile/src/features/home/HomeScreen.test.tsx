import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { pressControl, renderApp, renderScreen } from '../../../test/renderScreen';

test('reads no asset and starts no ad SDK before Home is drawn', async () => {
  const services = await createTestServices();
  const startUpCalls = [
    services.assets.readBase64,
    jest.spyOn(services.definitions, 'lookupDefinition'),
    jest.spyOn(services.ads, 'startAds'),
  ];
  let callCountsAtFirstDraw;
  services.device.hideSplashScreen.mockImplementation(() => {
    callCountsAtFirstDraw = startUpCalls.map((call) => call.mock.calls.length);
  });

  await renderApp(services, 'home');

  expect(callCountsAtFirstDraw).toEqual([0, 0, 0]);
});

test('loads the active dictionary before any tool opens', async () => {
  const { assets } = await renderScreen('home');

  await waitFor(() =>
    expect(assets.readBase64).toHaveBeenCalledWith('dictionaries/en-tournament.dawg'),
  );
});

test('opens a tool from its tile', async () => {
  await renderScreen('home');

  await pressControl(/^Crossword/);

  expect(await screen.findByText('Stuck on a clue?')).toBeOnTheScreen();
});
