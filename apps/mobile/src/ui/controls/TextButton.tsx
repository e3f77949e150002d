import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  isSmall?: boolean;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  onPress(): void;
}

/** A text button shares its row with other content, such as a header's title. */
const MAX_FONT_SCALE = 1.4;

export function TextButton({
  label,
  accessibilityLabel,
  color = 'primary',
  isSmall = false,
  trailingIcon,
  isDisabled = false,
  onPress,
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Text
        variant={isSmall ? 'captionStrong' : 'bodyStrong'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
});
