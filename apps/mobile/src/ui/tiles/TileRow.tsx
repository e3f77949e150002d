import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';

import { Touchable } from '../controls/Touchable';
import { MOTION_DURATION_MS } from '../theme/tokens';
import { Tile, type TileFace } from './Tile';
import { getTileSize, TILE_GAP } from './tileSize';

export interface TileAction {
  label: string;
  onPress(): void;
}

interface TileRowProps {
  /** A tile with an `action` is a button. Touches pass through the other tiles. */
  tiles: readonly (TileFace & { action?: TileAction })[];
  /** Describes the whole row to a screen reader, which skips the individual letters. */
  label?: string;
  maxTileSize?: number;
  /** Centers the tiles along an arc. */
  isFanned?: boolean;
  /** Rendered after the last tile. */
  children?: ReactNode;
}

const TILE_ENTERING = ZoomIn.duration(MOTION_DURATION_MS);
const FAN = { maxAngleDegrees: 8, maxDrop: 5, maxTileCount: 8 };

function getFanStyle(index: number, tileCount: number): ViewStyle {
  const centerIndex = (tileCount - 1) / 2;
  const offset = (index - centerIndex) / Math.max(centerIndex, 1);
  return {
    transform: [
      { translateY: offset * offset * FAN.maxDrop },
      { rotate: `${offset * FAN.maxAngleDegrees}deg` },
    ],
  };
}

/** Tiles that shrink, and then wrap, to fit the available width. */
export function TileRow({
  tiles,
  label,
  maxTileSize = 46,
  isFanned = false,
  children,
}: TileRowProps): ReactNode {
  const [width, setWidth] = useState(0);
  const size = width > 0 ? getTileSize(tiles.length, width, maxTileSize) : maxTileSize;
  const hasArc = isFanned && tiles.length <= FAN.maxTileCount;

  return (
    <View
      {...(label !== undefined && { accessible: true, role: 'img', 'aria-label': label })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.row, isFanned && styles.centered]}
    >
      <LayoutAnimationConfig skipEntering>
        {tiles.map(({ action, ...face }, index) => (
          <Animated.View key={index} entering={TILE_ENTERING} pointerEvents="box-none">
            <View aria-hidden style={[styles.tile, hasArc && getFanStyle(index, tiles.length)]}>
              <Tile {...face} size={size} />
            </View>
            {action && (
              <Touchable
                aria-label={action.label}
                onPress={action.onPress}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Animated.View>
        ))}
      </LayoutAnimationConfig>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: TILE_GAP,
    pointerEvents: 'box-none',
  },
  tile: { pointerEvents: 'none' },
  centered: { justifyContent: 'center', paddingBottom: FAN.maxDrop },
});
