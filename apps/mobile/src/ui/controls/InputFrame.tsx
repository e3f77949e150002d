import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/tokens';

/** The outlined surface around a text input. */
export function InputFrame({
  isFocused,
  children,
}: {
  isFocused: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.frame, isFocused && styles.focused]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  // Border and padding have a constant sum, so that focus does not shift the content.
  frame: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
}));
