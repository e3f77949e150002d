export const TILE_GAP = 4;
const MIN_TILE_SIZE = 30;

/**
 * Returns the largest size, up to `maxSize`, at which `tileCount` tiles fit `width` in one row.
 * If that is too small to read, returns the size that distributes them over two rows.
 */
export function getTileSize(tileCount: number, width: number, maxSize: number): number {
  function getSizeForColumns(columnCount: number): number {
    return Math.floor((width - TILE_GAP * (columnCount - 1)) / columnCount);
  }

  const singleRowSize = getSizeForColumns(Math.max(tileCount, 1));
  const wrappedSize = Math.min(MIN_TILE_SIZE, getSizeForColumns(Math.ceil(tileCount / 2)));
  return Math.min(maxSize, singleRowSize >= MIN_TILE_SIZE ? singleRowSize : wrappedSize);
}
