import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { Icon } from '../Icon';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { FONTS, MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { LETTER_INPUT_PROPS } from './inputProps';

export interface TextFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'maxLength' | 'multiline' | 'returnKeyType' | 'onSubmitEditing'
> {
  label: string;
  value: string;
  /** `letters` is drawn in bold capitals and has no keyboard corrections. */
  content?: 'letters' | 'prose';
  icon?: LucideIcon;
  /** Controls that stand before the clear button. */
  actions?: ReactNode;
  onChangeText(text: string): void;
}

const MAX_FONT_SCALE = 1.5;

export function TextField({
  label,
  value,
  content = 'letters',
  icon,
  actions,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isLetters = content === 'letters';

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <InputFrame isFocused={isFocused}>
      <View style={styles.row}>
        {icon && <Icon icon={icon} color="textMuted" />}
        <TextInput
          {...(isLetters && LETTER_INPUT_PROPS)}
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          value={value}
          submitBehavior="blurAndSubmit"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isLetters && value !== '' && styles.letters]}
        />
        {actions}
        {value !== '' && <IconButton icon={X} label={t('common.clear')} onPress={clearText} />}
      </View>
    </InputFrame>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: 6, paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    color: colors.text,
    fontFamily: FONTS.medium,
    fontSize: 18,
  },
  letters: { fontFamily: FONTS.extraBold, fontSize: 20, letterSpacing: 1.5 },
}));
