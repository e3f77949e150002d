import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';

test.each([
  { name: 'settings', theme: 'light', expectedStyle: 'dark' },
  { name: 'settings', theme: 'dark', expectedStyle: 'light' },
  { name: 'boardCoach', theme: 'light', expectedStyle: 'light' },
])(
  '$name has $expectedStyle status bar content in the $theme theme',
  async ({ name, theme, expectedStyle }) => {
    await renderScreen(name, { settings: { theme } });

    const nativeScreens = screen.container.queryAll(({ props }) => 'screenId' in props);
    expect(nativeScreens.at(-1)).toHaveProp('statusBarStyle', expectedStyle);
  },
);
