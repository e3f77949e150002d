import { RACK_SIZE } from '@word-finder/engine/rules';
import {
  createEquityPlayer,
  evaluateLeaves,
  findOpenings,
  playGame,
  type EquityTable,
  type GameRules,
  type Turn,
} from '@word-finder/engine/self-play';
import { createTable } from './createTable';
import { formatOpeningFeature, getPenalty, getRackFeatures, PLACEMENT_FEATURE } from './features';
import { fitModel, type Sample } from './regression';

/**
 * Relates the equity of the move in `turn` to its rack and to the openings of `previousTurn`. The
 * placement feature absorbs the gain from a larger board, which both players share.
 */
function createSample(previousTurn: Turn, { position, move }: Turn, table: EquityTable): Sample {
  const { language, layout } = position.ruleSet;
  const { placements } = previousTurn.move;
  const openings = findOpenings(previousTurn.position.grid, layout, placements);
  const subsetValues = evaluateLeaves(move.leave, table, language);

  return {
    features: [
      ...getRackFeatures(position.rack, language),
      ...openings.map(({ premium, gap }) => formatOpeningFeature(premium, gap)),
      ...placements.map(() => PLACEMENT_FEATURE),
    ],
    target: move.score + subsetValues[subsetValues.length - 1],
  };
}

function sampleGame(rules: GameRules, table: EquityTable, seed: number): Sample[] {
  const player = createEquityPlayer(table);
  const { turns } = playGame([player, player], rules, seed);
  return turns
    .slice(1)
    .filter(({ bagCount }) => bagCount >= RACK_SIZE)
    .map((turn, previousIndex) => createSample(turns[previousIndex], turn, table));
}

/**
 * Learns a table by fitted value iteration. Each of `gameCounts` is one generation, which plays
 * that many games with the previous table and fits a new one. The seeds count up from 0.
 */
export function learnTable(rules: GameRules, gameCounts: readonly number[]): EquityTable {
  let table = createTable(rules.ruleSet, () => 0);
  let seed = 0;

  for (const gameCount of gameCounts) {
    const samples = Array.from({ length: gameCount }, () => sampleGame(rules, table, seed++));
    table = createTable(rules.ruleSet, fitModel(samples.flat(), getPenalty));
  }
  return table;
}
