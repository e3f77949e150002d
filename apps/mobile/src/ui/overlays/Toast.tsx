import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { TextButton } from '../controls/TextButton';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { useBottomSpacing } from '../layout/useBottomSpacing';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADII, SPACING } from '../theme/tokens';
import { useShowToast, useVisibleToast } from './ToastProvider';

const TOAST_ENTERING = FadeInDown.duration(MOTION_DURATION_MS);

/** Draws the visible toast, if any, over the bottom of its parent or above the keyboard. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const { bottomPadding, keyboardOverlap } = useBottomSpacing();
  const toast = useVisibleToast();
  const showToast = useShowToast();
  useAnnouncement(toast?.message ?? null);

  if (toast === null) {
    return null;
  }

  function runAction(): void {
    showToast(null);
    toast?.action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: keyboardOverlap }}
      pointerEvents="box-none"
      style={[styles.overlay, { bottom: bottomPadding }]}
    >
      <Animated.View entering={TOAST_ENTERING} style={styles.toast}>
        <View style={styles.message}>
          <Text color="background">{toast.message}</Text>
        </View>
        {toast.action && (
          <TextButton label={toast.action.label} color="background" onPress={runAction} />
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: 15 },
}));
