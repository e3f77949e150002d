import { playGame, type GameRules, type Player } from '@word-finder/engine/self-play';

/** Far above the seeds that `learnTable` uses. */
const FIRST_SEED = 1_000_000_000;

/** From the point of view of the first player of a match. */
interface MatchResult {
  winCount: number;
  drawCount: number;
  meanSpread: number;
}

/** Plays `gameCount` games, each with its own seed. `player` and `opponent` take turns to start. */
export function playMatch(
  player: Player,
  opponent: Player,
  rules: GameRules,
  gameCount: number,
): MatchResult {
  const spreads = Array.from({ length: gameCount }, (_, index) =>
    index % 2 === 0
      ? playGame([player, opponent], rules, FIRST_SEED + index).spread
      : -playGame([opponent, player], rules, FIRST_SEED + index).spread,
  );
  return {
    winCount: spreads.filter((spread) => spread > 0).length,
    drawCount: spreads.filter((spread) => spread === 0).length,
    meanSpread: spreads.reduce((sum, spread) => sum + spread, 0) / gameCount,
  };
}
