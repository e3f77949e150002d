import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADII.round, backgroundColor: colors.primary },
}));
