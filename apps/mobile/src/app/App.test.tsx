import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../test/createTestServices';
import { pressControl, renderApp } from '../../test/renderScreen';

async function renderWithFailingDatabase() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = await createTestServices();
  const failingRead = jest.spyOn(services.database, 'get').mockImplementation(() => {
    throw new Error('database is locked');
  });
  await renderApp(services, 'home');
  failingRead.mockRestore();
  return services;
}

test('reports a render error', async () => {
  const { crashReporter } = await renderWithFailingDatabase();

  expect(crashReporter.reportError).toHaveBeenCalledWith(new Error('database is locked'));
});

test('restarts after a render error', async () => {
  await renderWithFailingDatabase();

  await pressControl('Restart');

  expect(await screen.findByText('Find the best word')).toBeOnTheScreen();
});
