import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputInstance } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { focusInput } from './focusInput';
import { LETTER_INPUT_PROPS } from './inputProps';

interface CoveredInputProps {
  ref?: Ref<Pick<TextInputInstance, 'focus'>>;
  label: string;
  value: string;
  /** The color of the surface behind the input. */
  coverColor: ColorName;
  autoFocus?: boolean;
  onChangeText(text: string): void;
  onFocusChange(isFocused: boolean): void;
  /** Draws `value`. It must let touches through, with `pointerEvents`, where a tap should focus. */
  children: ReactNode;
}

/** A real text input that receives the typing, under a custom drawing of its letters. */
export function CoveredInput({
  ref,
  label,
  coverColor,
  onFocusChange,
  children,
  ...inputProps
}: CoveredInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const inputRef = useRef<TextInputInstance>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      if (inputRef.current !== null) {
        focusInput(inputRef.current);
      }
    },
  }));

  return (
    <View>
      <TextInput
        {...LETTER_INPUT_PROPS}
        {...inputProps}
        ref={inputRef}
        aria-label={label}
        caretHidden
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        style={[styles.input, { color: colors.text }]}
      />
      <View style={[styles.cover, { backgroundColor: colors[coverColor] }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The text is so small that a tap always moves the cursor to its end.
  input: { position: 'absolute', inset: 0, padding: 0, fontSize: 1 },
  // An input with zero opacity would receive no touch on iOS, so an opaque view hides it instead.
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
