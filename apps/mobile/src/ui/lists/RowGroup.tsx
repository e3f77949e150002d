import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/tokens';

/** A card of a few `ListRow`s. A long list uses `CardList`. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  // The background shows through the gaps as separators.
  group: {
    gap: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.border,
  },
}));
