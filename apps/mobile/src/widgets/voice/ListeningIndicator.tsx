import Mic from 'lucide-react-native/icons/mic';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme/createStyles';
import { RADII, SPACING } from '../../ui/theme/tokens';

const PULSE = { minScale: 1.15, maxScale: 1.45, durationMs: 700 };

export function ListeningIndicator(): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(PULSE.minScale);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(PULSE.maxScale, { duration: PULSE.durationMs }), -1, true));
  }, [scale]);

  return (
    <View style={styles.indicator}>
      <Animated.View style={[styles.halo, pulseStyle]} />
      <View style={styles.circle}>
        <Icon icon={Mic} color="onPrimary" size={32} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  indicator: { margin: SPACING.sm },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.round,
    backgroundColor: colors.primaryMuted,
  },
  circle: { padding: 20, borderRadius: RADII.round, backgroundColor: colors.primary },
}));
