import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderScreen';

test('keeps crash reports off by default', async () => {
  const { crashReporter } = await renderScreen('settings');

  expect(crashReporter.setEnabled).not.toHaveBeenCalledWith(true);
});

test('enables crash reports after the opt-in', async () => {
  const { crashReporter } = await renderScreen('settings');

  await fireEvent(screen.getByLabelText('Send crash reports'), 'valueChange', true);

  await waitFor(() => expect(crashReporter.setEnabled).toHaveBeenLastCalledWith(true));
});
