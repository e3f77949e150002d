import { Platform, type TextInputInstance } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Focuses `input` and opens the keyboard, even if `input` already has the focus. */
export function focusInput(input: Pick<TextInputInstance, 'blur' | 'focus'>): void {
  // On Android an input keeps the focus while the keyboard is closed, and `focus` is then a no-op.
  if (Platform.OS === 'android' && !KeyboardController.isVisible()) {
    input.blur();
  }
  input.focus();
}
