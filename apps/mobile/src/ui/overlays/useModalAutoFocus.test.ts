import { act, renderHook } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { useModalAutoFocus } from './useModalAutoFocus';

function createFocusedInput() {
  const input = { blur: jest.fn(), focus: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  return input;
}

async function showModal(handleShow) {
  await act(handleShow);
  await act(() => jest.runOnlyPendingTimers());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['android', 1],
  ['ios', 0],
])("on %s, focuses the modal's input %i more times", async (platform, expectedCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { result } = await renderHook(useModalAutoFocus);
  const modalInput = createFocusedInput();

  await showModal(result.current);

  expect(modalInput.focus).toHaveBeenCalledTimes(expectedCount);
});

test('does not focus an input of the screen below the modal', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const screenInput = createFocusedInput();
  const { result } = await renderHook(useModalAutoFocus);

  await showModal(result.current);

  expect(screenInput.focus).not.toHaveBeenCalled();
});
