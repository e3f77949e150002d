import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderScreen, restartApp } from '../../../test/renderScreen';
import { DARK_COLORS } from '../../ui/theme/colors';

test('offers only the rule sets that the language has', async () => {
  await renderScreen('settings', { settings: { dictionaryId: 'de-tournament' } });

  await pressControl(/^Rule set/);

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('applies the dark theme', async () => {
  await renderScreen('settings');

  await pressControl(/^Theme/);
  await pressControl('Dark', 'radio');
  await screen.findByText('Dark');

  expect(screen.getByText('Theme')).toHaveStyle({ color: DARK_COLORS.text });
});

test('keeps a changed switch across a restart', async () => {
  const services = await renderScreen('settings');
  await fireEvent(screen.getByLabelText('Show offensive words'), 'valueChange', true);

  await restartApp(services, 'settings');

  expect(
    await screen.findByRole('switch', { name: 'Show offensive words', checked: true }),
  ).toBeOnTheScreen();
});
