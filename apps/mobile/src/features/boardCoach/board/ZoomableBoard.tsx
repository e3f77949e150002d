import type { Square } from '@word-finder/engine/board';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TARGET_SIZE, MOTION_DURATION_MS } from '../../../ui/theme/tokens';
import { Board, type BoardProps } from './Board';
import { getOffsetFromCenter, getSquarePitch } from './boardGeometry';

interface ZoomableBoardProps extends BoardProps {
  /** While set, the viewport takes the remaining height and is zoomed in on this square. */
  focusedSquare: Square | null;
}

const MAX_SCALE = 3;
const TIMING = { duration: MOTION_DURATION_MS };

/** Limits a translation so that no edge of the scaled board moves inside the viewport. */
function clampTranslation(translation: number, scaledSize: number, viewportSize: number): number {
  'worklet';
  const limit = Math.max(0, (scaledSize - viewportSize) / 2);
  return clamp(translation, -limit, limit);
}

export function ZoomableBoard({ focusedSquare, ...boardProps }: ZoomableBoardProps): ReactNode {
  const { size } = boardProps;
  const [viewportHeight, setViewportHeight] = useState(size);
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const { row, col } = focusedSquare ?? {};

  useEffect(() => {
    const targetScale = row === undefined ? 1 : Math.max(1, MIN_TARGET_SIZE / getSquarePitch(size));
    function getTranslation(index: number | undefined, viewportSize: number): number {
      return index === undefined
        ? 0
        : clampTranslation(
            -getOffsetFromCenter(index, size) * targetScale,
            size * targetScale,
            viewportSize,
          );
    }

    scale.set(withTiming(targetScale, TIMING));
    translateX.set(withTiming(getTranslation(col, size), TIMING));
    translateY.set(withTiming(getTranslation(row, viewportHeight), TIMING));
    setIsZoomed(row !== undefined);
  }, [row, col, size, viewportHeight, scale, translateX, translateY]);

  function moveBoard(x: number, y: number): void {
    'worklet';
    translateX.set(clampTranslation(x, size * scale.get(), size));
    translateY.set(clampTranslation(y, size * scale.get(), viewportHeight));
  }

  // At the original size a drag scrolls the screen instead.
  const panGesture = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      moveBoard(translateX.get() + changeX, translateY.get() + changeY);
    },
  });
  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const factor = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
      const originX = focalX - size / 2;
      const originY = focalY - viewportHeight / 2;
      scale.set(scale.get() * factor);
      moveBoard(
        originX + (translateX.get() - originX) * factor,
        originY + (translateY.get() - originY) * factor,
      );
    },
    onDeactivate: () => {
      scheduleOnRN(setIsZoomed, size * scale.get() > viewportHeight + 1);
    },
  });
  const gesture = useSimultaneousGestures(panGesture, pinchGesture);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        style={[
          styles.viewport,
          { width: size },
          focusedSquare ? styles.flexible : { height: size },
        ]}
      >
        <Animated.View style={[styles.content, transformStyle]}>
          <Board {...boardProps} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
  },
  flexible: { flex: 1 },
  content: { position: 'absolute' },
});
