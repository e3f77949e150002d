import {
  findBoardProblems,
  findTopPlays,
  rankPlaysByEquity,
  type Exchange,
  type Play,
} from '@word-finder/engine/board';
import { parseRack, type RuleSet, type Tile } from '@word-finder/engine/rules';

import type { Game } from '../../../database/games';
import type { Settings } from '../../../database/settings';
import type { SearchContext } from '../../../state/useSearch';
import { getGameRackFormat, getGameRuleSet } from '../gameRules';

interface AnalysisInput {
  game: Game;
  ranking: Settings['playRanking'];
}

export interface GameAnalysis {
  game: Game;
  rack: Tile[];
  ruleSet: RuleSet;
  plays: Play[];
  exchange: Exchange | null;
}

export function analyzeGame(
  { lexicon, options }: SearchContext,
  { game, ranking }: AnalysisInput,
): GameAnalysis {
  const ruleSet = getGameRuleSet(game, lexicon.language);
  const rack = parseRack(game.rack, getGameRackFormat(ruleSet)).tiles;
  const position = { grid: game.grid, rack, ruleSet, lexicon, ...options };
  const { plays, exchange } =
    ranking === 'equity'
      ? rankPlaysByEquity(position)
      : { plays: findTopPlays(position), exchange: null };
  return { game, rack, ruleSet, plays, exchange };
}

export function getNoPlayCause({
  game,
  rack,
  ruleSet,
}: GameAnalysis): 'fullBoard' | 'emptyRack' | 'noLegalPlay' {
  if (findBoardProblems(game.grid, ruleSet).some(({ code }) => code === 'full')) {
    return 'fullBoard';
  }
  return rack.length === 0 ? 'emptyRack' : 'noLegalPlay';
}
