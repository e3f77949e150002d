import { useEffect, useState } from 'react';
import { Platform, TextInput } from 'react-native';

import { focusInput } from '../controls/focusInput';

/** No event reports that a modal's window has gained the focus. */
const WINDOW_FOCUS_DELAY_MS = 200;

/**
 * Opens the keyboard for an `autoFocus` input in a `Modal`, and returns its `onShow` handler.
 * Android ignores the input's own request, which precedes the focus of the modal's window.
 */
export function useModalAutoFocus(): () => void {
  const [screenInput] = useState(() =>
    Platform.OS === 'android' ? TextInput.State.currentlyFocusedInput() : null,
  );
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isShown) {
      return undefined;
    }
    const timer = setTimeout(() => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && input !== screenInput) {
        focusInput(input);
      }
    }, WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown, screenInput]);

  return () => setIsShown(true);
}
