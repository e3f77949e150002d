import type { ReactNode } from 'react';

import { Touchable } from '../../ui/controls/Touchable';
import { createStyles } from '../../ui/theme/createStyles';
import { RADII } from '../../ui/theme/tokens';

export function ToolCard({
  onPress,
  children,
}: {
  onPress(): void;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.card}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '100%',
    padding: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
