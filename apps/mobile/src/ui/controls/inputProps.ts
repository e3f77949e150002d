import type { TextInputProps } from 'react-native';

/** Disables every keyboard feature that would rewrite typed letters. */
export const LETTER_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  smartInsertDelete: false,
  spellCheck: false,
  returnKeyType: 'done',
} as const satisfies TextInputProps;
