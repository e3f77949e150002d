import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { BoardScan } from '../../../database/boardScans';
import { Icon } from '../../../ui/Icon';
import { createStyles } from '../../../ui/theme/createStyles';
import { RADII } from '../../../ui/theme/tokens';
import { usePhotoSource } from './usePhotoSource';

interface PhotoArtProps {
  photo: BoardScan['photo'];
  icon: LucideIcon;
  isScanning?: boolean;
}

const PHOTO_SIZE = 180;
const SWEEP_DURATION_MS = 1100;

function SweepLine(): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withRepeat(withTiming(PHOTO_SIZE, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [offset]);

  return <Animated.View style={[styles.sweepLine, sweepStyle]} />;
}

/** The scan's photo as a tilted print, with a badge for its state. */
export function PhotoArt({ photo, icon, isScanning = false }: PhotoArtProps): ReactNode {
  const styles = useStyles();
  const source = usePhotoSource(photo);

  return (
    <View aria-hidden>
      <View style={styles.print}>
        <Image source={source} style={styles.photo} />
        {isScanning && <SweepLine />}
      </View>
      <View style={styles.badge}>
        <Icon icon={icon} color="onAccent" size={26} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  print: {
    padding: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-4deg' }],
  },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: 10,
    backgroundColor: colors.surfaceMuted,
  },
  sweepLine: {
    position: 'absolute',
    top: 4,
    left: 0,
    right: 0,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  badge: {
    position: 'absolute',
    right: -20,
    bottom: -12,
    padding: 15,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
