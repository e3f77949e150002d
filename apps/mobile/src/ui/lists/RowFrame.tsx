import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/tokens';

interface RowFrameProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws one row's part of a card, so that the rows of a virtualized list form one card. */
export function RowFrame({ isFirst, isLast, children }: RowFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
