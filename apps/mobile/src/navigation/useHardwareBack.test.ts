import { useIsFocused } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

const listeners = new Set();

/** Returns whether a listener consumed the event. */
function pressBack() {
  return [...listeners].some((listener) => listener());
}

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test('calls onBack instead of closing the screen', async () => {
  const onBack = jest.fn();
  await renderHook(() => useHardwareBack(onBack));

  expect(pressBack()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('stops consuming the event when onBack becomes null', async () => {
  const { rerender } = await renderHook(useHardwareBack, { initialProps: jest.fn() });

  await rerender(null);

  expect(pressBack()).toBe(false);
});

test('does not consume the event while the screen is unfocused', async () => {
  useIsFocused.mockReturnValue(false);

  await renderHook(() => useHardwareBack(jest.fn()));

  expect(pressBack()).toBe(false);
});
