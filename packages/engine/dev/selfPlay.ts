/** Seeded two-player games, for tests, benchmarks and the learning of equity tables. */
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { EMPTY_GRID, getCellValue, placeTiles, type Placement } from '../src/board/grid';
import type { Position } from '../src/board/position';
import { findTopPlays } from '../src/board/topPlays';
import { getUnseenTiles } from '../src/board/unseenTiles';
import { RACK_SIZE, type RuleSet } from '../src/rules/ruleSets';
import type { Tile } from '../src/rules/tiles';

/** Without placements, a move exchanges the rack tiles outside `leave`, or passes if there are none. */
export interface Move {
  placements: readonly Placement[];
  leave: readonly Tile[];
  score: number;
}

export type Player = (position: Position) => Move;

export interface Turn {
  /** The position before `move`. */
  position: Position;
  bagCount: number;
  move: Move;
}

export interface Game {
  turns: Turn[];
  /** The final score of the first player minus that of the second. */
  spread: number;
}

export type GameRules = Pick<Position, 'lexicon' | 'ruleSet'>;

const MAX_SCORELESS_TURN_COUNT = 6;

/** Plays the highest score. Without a legal play, exchanges all tiles if the bag allows it. */
export function chooseTopScoreMove(position: Position): Move {
  const [play] = findTopPlays(position, 1);
  if (play !== undefined) {
    return play;
  }
  const { bagCount } = getUnseenTiles(position.grid, position.rack, position.ruleSet);
  return { placements: [], leave: bagCount >= RACK_SIZE ? [] : position.rack, score: 0 };
}

/** The game ends when a player has no tiles left, or after six turns in a row without a play. */
export function playGame(
  players: readonly [Player, Player],
  { lexicon, ruleSet }: GameRules,
  seed: number,
): Game {
  const random = mersenne(seed);
  const bag = getUnseenTiles(EMPTY_GRID, [], ruleSet).tiles.flatMap(({ tile, count }) =>
    Array<Tile>(count).fill(tile),
  );

  function refillRack(leave: readonly Tile[]): Tile[] {
    const rack = leave.slice();
    while (rack.length < RACK_SIZE && bag.length > 0) {
      rack.push(...bag.splice(uniformInt(random, 0, bag.length - 1), 1));
    }
    return rack;
  }

  const racks = players.map(() => refillRack([]));
  const scores = [0, 0];
  const turns: Turn[] = [];
  let grid = EMPTY_GRID;
  let scorelessTurnCount = 0;

  while (racks.every((rack) => rack.length > 0) && scorelessTurnCount < MAX_SCORELESS_TURN_COUNT) {
    const playerIndex = turns.length % 2;
    const position = { grid, rack: racks[playerIndex], ruleSet, lexicon };
    const move = players[playerIndex](position);
    turns.push({ position, bagCount: bag.length, move });

    grid = placeTiles(grid, move.placements);
    scores[playerIndex] += move.score;
    racks[playerIndex] = refillRack(move.leave);
    if (move.placements.length > 0) {
      scorelessTurnCount = 0;
    } else {
      scorelessTurnCount++;
      bag.push(...removeTiles(position.rack, move.leave));
    }
  }

  // A player who goes out also gains the value of the other's tiles.
  const weight = racks.some((rack) => rack.length === 0) ? 2 : 1;
  const [first, second] = scores.map(
    (score, index) => score - weight * sumTileValues(racks[index], ruleSet),
  );
  return { turns, spread: first - second };
}

function sumTileValues(tiles: readonly Tile[], ruleSet: RuleSet): number {
  return tiles.reduce((sum, tile) => sum + getCellValue(tile, ruleSet), 0);
}

function removeTiles(rack: readonly Tile[], tiles: readonly Tile[]): Tile[] {
  const remainingTiles = rack.slice();
  tiles.forEach((tile) => remainingTiles.splice(remainingTiles.indexOf(tile), 1));
  return remainingTiles;
}
