import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../theme/tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

const MAX_FONT_SCALE = 1.5;

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.thumb} />}
            <Text
              variant="label"
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const THUMB_INSET = 3;

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADII.button, backgroundColor: colors.surfaceMuted },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    padding: SPACING.sm,
  },
  thumb: {
    position: 'absolute',
    inset: THUMB_INSET,
    borderRadius: RADII.button - THUMB_INSET,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.14)',
  },
}));
