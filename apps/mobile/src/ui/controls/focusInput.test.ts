import { Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { focusInput } from './focusInput';

test.each([
  { platform: 'android', keyboard: 'closed', expectedCalls: ['blur', 'focus'] },
  { platform: 'android', keyboard: 'open', expectedCalls: ['focus'] },
  { platform: 'ios', keyboard: 'closed', expectedCalls: ['focus'] },
])(
  'on $platform with the keyboard $keyboard, calls $expectedCalls',
  ({ platform, keyboard, expectedCalls }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    KeyboardController.isVisible.mockReturnValue(keyboard === 'open');
    const calls = [];

    focusInput({ blur: () => calls.push('blur'), focus: () => calls.push('focus') });

    expect(calls).toEqual(expectedCalls);
  },
);
