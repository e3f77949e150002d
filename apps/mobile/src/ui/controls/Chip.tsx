import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  isTonal?: boolean;
  /** Omits the side padding, for a chip that a grid stretches. */
  isDense?: boolean;
  isDisabled?: boolean;
  /** Makes the chip a checkbox, which is tonal while checked. */
  isChecked?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  onPress(): void;
  /** Adds a remove button. */
  onRemove?(): void;
}

const ICON_SIZE = 16;
const MAX_FONT_SCALE = 1.5;

export function Chip({
  label,
  accessibilityLabel,
  isChecked,
  isTonal = isChecked,
  isDense = false,
  isDisabled = false,
  icon,
  trailingIcon,
  onPress,
  onRemove,
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isTonal ? 'primary' : 'text';

  return (
    <View style={styles.chip}>
      <View style={[styles.pill, isTonal && styles.tonalPill]} />
      <Touchable
        role={isChecked === undefined ? 'button' : 'checkbox'}
        aria-checked={isChecked}
        aria-label={accessibilityLabel}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.target, isDense && styles.denseTarget, onRemove && styles.removableTarget]}
      >
        {icon && <Icon icon={icon} color={color} size={ICON_SIZE} />}
        <Text variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={ICON_SIZE} />}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('common.removeItem', { item: label })}
          onPress={() => onRemove()}
          style={styles.target}
        >
          <Icon icon={X} color={color} size={ICON_SIZE} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chip: { flexDirection: 'row', maxWidth: '100%' },
  // The pill is drawn inside the touch target, which is taller.
  pill: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  tonalPill: { borderColor: colors.primaryMuted, backgroundColor: colors.primaryMuted },
  target: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  // Yoga expands the parent of a growing child, so only a stretched chip may set `flexGrow`.
  denseTarget: { flexGrow: 1, paddingHorizontal: 0 },
  removableTarget: { paddingRight: 0, marginRight: -SPACING.sm },
}));
