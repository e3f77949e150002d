import type { Colour } from '@word-finder/engine/daily';
import Check from 'lucide-react-native/icons/check';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { createStyles } from '../../ui/theme/createStyles';
import { useTheme } from '../../ui/theme/ThemeProvider';
import { FONTS, MOTION_DURATION_MS } from '../../ui/theme/tokens';

interface ClueCellProps {
  letter: string;
  colour: Colour;
  label: string;
  onPress(): void;
}

const APPEARANCES = {
  gray: { background: 'clueGray', foreground: 'onClueGray', symbol: X },
  yellow: { background: 'clueYellow', foreground: 'onClueYellow', symbol: MoveHorizontal },
  green: { background: 'clueGreen', foreground: 'onClueGreen', symbol: Check },
} as const;

const HALF_FLIP = { duration: MOTION_DURATION_MS / 2 };

export function ClueCell({ letter, colour, label, onPress }: ClueCellProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground, symbol } = APPEARANCES[colour];
  const scaleY = useSharedValue(1);
  const flipStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scaleY.get() }] }));

  function flipCell(): void {
    scaleY.set(withSequence(withTiming(0.1, HALF_FLIP), withTiming(1, HALF_FLIP)));
    onPress();
  }

  return (
    <Touchable aria-label={label} onPress={flipCell}>
      <Animated.View style={[styles.cell, { backgroundColor: colors[background] }, flipStyle]}>
        <Text allowFontScaling={false} style={[styles.letter, { color: colors[foreground] }]}>
          {letter}
        </Text>
        <View style={styles.symbol}>
          <Icon icon={symbol} color={foreground} size={12} />
        </View>
      </Animated.View>
    </Touchable>
  );
}

/** Lets touches through to the input below the grid. */
export function EmptyCell({ hasCursor }: { hasCursor: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.cell, styles.empty, hasCursor && styles.cursor]} />;
}

const useStyles = createStyles((colors) => ({
  cell: { alignItems: 'center', justifyContent: 'center', width: 52, height: 52, borderRadius: 12 },
  letter: { fontFamily: FONTS.extraBold, fontSize: 27 },
  symbol: { position: 'absolute', top: 3, right: 4 },
  empty: {
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  cursor: { borderColor: colors.primary },
}));
