import { LAYOUTS } from '@word-finder/engine/rules';
import type { ReactNode } from 'react';

import { BoardThumbnail } from './BoardThumbnail';
import { isScan, type SavedEntry } from './useSavedGames';

const THUMBNAIL_SIZE = 51;

export function GameThumbnail({ entry }: { entry: SavedEntry }): ReactNode {
  const { grid, layout, ruleSetId } = isScan(entry) ? entry.game : entry;
  return <BoardThumbnail layout={layout ?? LAYOUTS[ruleSetId]} grid={grid} size={THUMBNAIL_SIZE} />;
}
