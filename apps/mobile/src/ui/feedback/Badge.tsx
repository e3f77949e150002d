import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { RADII, SPACING } from '../theme/tokens';

interface BadgeProps {
  label: string;
  /** `accent` is a small mark beside a word, and `status` is a larger pill. */
  variant?: 'accent' | 'status';
  icon?: LucideIcon;
}

const MAX_FONT_SCALE = 1.5;

export function Badge({ label, variant = 'accent', icon }: BadgeProps): ReactNode {
  const styles = useStyles();
  const isAccent = variant === 'accent';
  const color = isAccent ? 'onAccent' : 'primary';

  return (
    <View style={[styles.badge, styles[variant]]}>
      {icon && <Icon icon={icon} color={color} size={10} isFilled />}
      <Text
        variant={isAccent ? 'badge' : 'captionStrong'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  accent: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADII.badge,
    backgroundColor: colors.accent,
  },
  status: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.primaryMuted,
  },
}));
