import { render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from './Screen';

const INSETS = { top: 47, bottom: 34, left: 12, right: 20 };
const FOOTER = <Text>Footer</Text>;

async function renderWithInsets(screenProps, insets = INSETS) {
  await render(
    <SafeAreaInsetsContext value={insets}>
      <Screen {...screenProps} />
    </SafeAreaInsetsContext>,
  );
}

function getFooterPadding() {
  return StyleSheet.flatten(screen.getByText('Footer').parent.props.style).paddingBottom;
}

test('applies the top inset without a header', async () => {
  await renderWithInsets({ hasHeader: false });

  expect(screen.root).toHaveStyle({ paddingTop: 47 });
});

test('omits the top inset below a header', async () => {
  await renderWithInsets({ hasHeader: true });

  expect(screen.root).toHaveStyle({ paddingTop: 0 });
});

test('applies the side insets', async () => {
  await renderWithInsets({});

  expect(screen.root).toHaveStyle({ paddingLeft: 12, paddingRight: 20 });
});

describe.each([
  { device: 'an iPhone with a home indicator', bottom: 34, expectedPadding: 34 },
  { device: 'an iPhone with a home button', bottom: 0, expectedPadding: 16 },
  { device: 'an Android phone with navigation buttons', bottom: 48, expectedPadding: 48 },
])('on $device', ({ bottom, expectedPadding }) => {
  test('keeps the footer above the bottom inset', async () => {
    await renderWithInsets({ footer: FOOTER }, { ...INSETS, bottom });

    expect(getFooterPadding()).toBe(expectedPadding);
  });

  test('leaves 8 points between the footer and the keyboard', async () => {
    await renderWithInsets({ footer: FOOTER }, { ...INSETS, bottom });

    expect(getFooterPadding() + screen.root.props.keyboardVerticalOffset).toBe(8);
  });
});
