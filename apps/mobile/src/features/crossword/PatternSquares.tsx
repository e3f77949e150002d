import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { SPACING } from '../../ui/theme/tokens';

const WILDCARD_TEXTS: Record<string, string> = { '?': '', '*': '…' };
const MAX_LARGE_SQUARE_COUNT = 10;

/** Draws `pattern` as the squares of a crossword entry, which makes its length easy to check. */
export function PatternSquares({ pattern }: { pattern: string }): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.entry}>
      {[...pattern].map((character, index) => (
        <View key={index} style={[styles.square, character === '*' && styles.run]}>
          <Text
            variant={pattern.length > MAX_LARGE_SQUARE_COUNT ? 'badge' : 'word'}
            allowFontScaling={false}
          >
            {WILDCARD_TEXTS[character] ?? character}
          </Text>
        </View>
      ))}
    </View>
  );
}

const BORDER_WIDTH = 1.5;

const useStyles = createStyles((colors) => ({
  entry: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'flex-start',
    paddingBottom: SPACING.sm,
  },
  square: {
    flexBasis: 40,
    flexShrink: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  run: { backgroundColor: colors.surfaceMuted },
}));
