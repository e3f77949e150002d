import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryMuted', foreground: 'primary' },
  secondary: { background: 'surfaceMuted', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onDanger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isIconFilled,
  isDisabled = false,
  isBusy = false,
  onPress,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} isFilled={isIconFilled} />}
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
});
