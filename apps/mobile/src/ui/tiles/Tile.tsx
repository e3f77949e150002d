import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { FONTS } from '../theme/tokens';

export interface TileFace {
  letter: string;
  /** The point value. A blank shows none. */
  value?: number;
  isBlank?: boolean;
}

/** Each dimension is a fraction of the tile's size. */
const PROPORTIONS = {
  height: 1.08,
  radius: 0.2,
  edge: 0.07,
  letter: 0.54,
  digraph: 0.4,
  value: 0.23,
  valueInset: 0.08,
};
const MIN_SIZE_WITH_VALUE = 28;

export function Tile({
  letter,
  value,
  isBlank = false,
  size,
}: TileFace & { size: number }): ReactNode {
  const styles = useStyles();
  const borderRadius = size * PROPORTIONS.radius;
  const fontSize = size * (letter.length > 1 ? PROPORTIONS.digraph : PROPORTIONS.letter);
  const edgeHeight = isBlank ? 0 : size * PROPORTIONS.edge;

  return (
    <View
      style={[
        !isBlank && styles.edge,
        { width: size, height: size * PROPORTIONS.height, borderRadius },
      ]}
    >
      <View
        style={[
          styles.face,
          isBlank && styles.blankFace,
          { borderRadius, marginBottom: edgeHeight },
        ]}
      >
        <Text
          allowFontScaling={false}
          style={[styles.letter, isBlank && styles.blankLetter, { fontSize }]}
        >
          {letter}
        </Text>
        {value !== undefined && !isBlank && size >= MIN_SIZE_WITH_VALUE && (
          <Text
            allowFontScaling={false}
            style={[
              styles.value,
              { fontSize: size * PROPORTIONS.value, right: size * PROPORTIONS.valueInset },
            ]}
          >
            {value}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  edge: { backgroundColor: colors.tileEdge },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tile },
  blankFace: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.blank,
    backgroundColor: colors.blankMuted,
  },
  letter: { fontFamily: FONTS.extraBold, color: colors.onTile },
  blankLetter: { color: colors.blank },
  value: { position: 'absolute', bottom: 0, fontFamily: FONTS.bold, color: colors.onTile },
}));
