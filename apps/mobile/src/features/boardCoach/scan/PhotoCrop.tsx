import type { Square } from '@word-finder/engine/board';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { BoardScan } from '../../../database/boardScans';
import { locateSquare } from './photoGeometry';
import { usePhotoSource } from './usePhotoSource';

const CROP_SIZE = 56;
/** The crop includes a margin, because a tile rarely sits exactly on its square. */
const CROP_WIDTH_IN_SQUARES = 1.4;

/** The part of the scan's photo that shows `square`, turned upright. */
export function PhotoCrop({
  scan: { photo, corners },
  square,
}: {
  scan: BoardScan;
  square: Square;
}): ReactNode {
  const source = usePhotoSource(photo);
  if (corners === null) {
    return null;
  }

  const pixelCorners = corners.map(({ x, y }) => ({ x: x * photo.width, y: y * photo.height }));
  const { center, width, angle } = locateSquare(pixelCorners, square);
  const scale = CROP_SIZE / (width * CROP_WIDTH_IN_SQUARES);
  const imageFrame = {
    left: CROP_SIZE / 2 - center.x * scale,
    top: CROP_SIZE / 2 - center.y * scale,
    width: photo.width * scale,
    height: photo.height * scale,
  };

  return (
    <View aria-hidden style={styles.crop}>
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${-angle}rad` }] }]}>
        <Image source={source} style={[styles.image, imageFrame]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  crop: { width: CROP_SIZE, height: CROP_SIZE, overflow: 'hidden', borderRadius: 11 },
  image: { position: 'absolute' },
});
