import type { ReactNode } from 'react';

import { useDictionary, useRuleSet } from '../state/dictionaries';
import { TileRow } from '../ui/tiles/TileRow';
import { getWordFaces } from './tileFaces';

/** An illustration that spells `text` in fanned tiles. */
export function TileArt({ text, label }: { text: string; label?: string }): ReactNode {
  const ruleSet = useRuleSet(useDictionary().language);
  return <TileRow tiles={getWordFaces(text, ruleSet)} label={label} maxTileSize={54} isFanned />;
}
