import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps, type PressableProps } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/tokens';

export interface ListRowProps
  extends AccessibilityProps, Pick<PressableProps, 'focusable' | 'onAccessibilityAction'> {
  isHighlighted?: boolean;
  onPress?(): void;
  children: ReactNode;
}

/** One horizontal row of a `RowGroup` or a `CardList`. With `onPress` it is a button. */
export function ListRow({
  isHighlighted = false,
  onPress,
  children,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const rowStyle = [styles.row, isHighlighted && styles.highlighted];

  if (onPress === undefined) {
    return (
      <View {...accessibilityProps} style={rowStyle}>
        {children}
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 57,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.primaryMuted },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
