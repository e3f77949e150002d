import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Toast } from './Toast';
import { ToastProvider, useShowToast } from './ToastProvider';

function ToastTrigger() {
  const showToast = useShowToast();
  return <Text onPress={() => showToast({ message: 'Saved' })}>Save</Text>;
}

/** Resolves to the props of the view that positions the toast. */
async function renderToast() {
  await render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <ToastProvider>
        <ToastTrigger />
        <Toast />
      </ToastProvider>
    </SafeAreaInsetsContext>,
  );
  await fireEvent.press(screen.getByText('Save'));
  return screen.container.queryAll(({ props }) => 'offset' in props)[0].props;
}

test('stays above the bottom inset', async () => {
  const { style } = await renderToast();

  expect(StyleSheet.flatten(style).bottom).toBe(34);
});

test('stays 8 points above the keyboard', async () => {
  const { style, offset } = await renderToast();

  expect(StyleSheet.flatten(style).bottom - offset.opened).toBe(8);
});
