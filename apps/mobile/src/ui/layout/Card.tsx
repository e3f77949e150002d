import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADII, SPACING } from '../theme/tokens';

export function Card({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.card}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
