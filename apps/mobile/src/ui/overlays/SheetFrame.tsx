import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomSpacing } from '../layout/useBottomSpacing';
import { createStyles } from '../theme/createStyles';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, MOTION_DURATION_MS, RADII } from '../theme/tokens';

interface SheetFrameProps {
  onClose(): void;
  children: ReactNode;
}

const DISMISS_DISTANCE = 80;
const PANEL_ENTERING = FadeInDown.duration(MOTION_DURATION_MS);

/** A bottom panel over a scrim. A tap on the scrim or a downward drag on the handle closes it. */
export function SheetFrame({ onClose, children }: SheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { keyboardOverlap } = useBottomSpacing();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = usePanGesture({
    onUpdate: (event) => {
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      if (dragDistance.get() > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        dragDistance.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      }
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-keyboardOverlap}
      style={styles.scrim}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => onClose()}
        style={[styles.dismissArea, { minHeight: insets.top + MIN_TARGET_SIZE }]}
      />
      <Animated.View entering={PANEL_ENTERING} style={styles.column}>
        <Animated.View style={[styles.panel, dragStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.handleArea}>
              <View style={styles.handle} />
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flexGrow: 1 },
  column: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  // The handle overlaps the top padding of `SheetContent`, as the platform's handle does.
  handleArea: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    alignItems: 'center',
    paddingVertical: 10,
  },
  handle: { width: 38, height: 5, borderRadius: RADII.round, backgroundColor: colors.border },
}));
