import type { LanguageCode } from '../../rules/languages';
import type { Tile } from '../../rules/tiles';
import { getCellValue } from '../grid';
import type { Position } from '../position';
import type { Play } from '../topPlays';
import type { WordPremium } from './equityTable';
import { getBalance } from './leaveValues';
import { findOpenings } from './openings';
import { sumOpeningPenalties, type EquityValuation } from './valuation';

export type EquityReason =
  /** `bonus` is the value sum of the opponent's tiles. */
  | { code: 'goesOut'; bonus: number }
  | { code: 'keepsTiles'; tiles: Tile[] }
  | { code: 'playsOffTiles'; tiles: Tile[] }
  | { code: 'balancedLeave' }
  | { code: 'betterLeave' }
  | { code: 'avoidsOpening'; premium: WordPremium };

type Move = Pick<Play, 'placements' | 'leave' | 'score'>;

export interface ReasonContext {
  position: Position;
  valuation: EquityValuation;
  /** The highest-scoring play. */
  topPlay: Move;
}

const MAX_REASON_COUNT = 2;
const MAX_NAMED_TILE_COUNT = 3;
const MIN_GAIN_POINTS = 1;
const GOOD_TILE_POINTS = 4;
const BAD_TILE_POINTS = -4;
const WORD_PREMIUMS: readonly WordPremium[] = ['tripleWord', 'doubleWord'];

function countTile(tiles: readonly Tile[], tile: Tile): number {
  return tiles.filter((other) => other === tile).length;
}

/** Returns the distinct tiles that occur more often in `tiles` than in `otherTiles`. */
function findSurplusTiles(tiles: readonly Tile[], otherTiles: readonly Tile[]): Tile[] {
  return tiles.filter(
    (tile, index) =>
      tiles.indexOf(tile) === index && countTile(tiles, tile) > countTile(otherTiles, tile),
  );
}

function getTileEquity(tile: Tile, { position, valuation }: ReasonContext): number {
  return valuation.bagCount > 0
    ? valuation.getLeaveValue([tile])
    : -getCellValue(tile, position.ruleSet);
}

function isBalanced(leave: readonly Tile[], language: LanguageCode): boolean {
  const { vowelCount, consonantCount } = getBalance(leave, language);
  return vowelCount > 0 && consonantCount > 0 && Math.abs(vowelCount - consonantCount) <= 1;
}

/** Names the good tiles among `keptTiles` and the bad ones among `playedTiles`. */
function findTileReasons(
  keptTiles: readonly Tile[],
  playedTiles: readonly Tile[],
  context: ReasonContext,
): EquityReason[] {
  const getEquity = (tile: Tile): number => getTileEquity(tile, context);
  const goodTiles = keptTiles
    .filter((tile) => getEquity(tile) >= GOOD_TILE_POINTS)
    .sort((first, second) => getEquity(second) - getEquity(first));
  const badTiles = playedTiles
    .filter((tile) => getEquity(tile) <= BAD_TILE_POINTS)
    .sort((first, second) => getEquity(first) - getEquity(second));
  const reasons: EquityReason[] = [];

  if (goodTiles.length > 0) {
    reasons.push({ code: 'keepsTiles', tiles: goodTiles.slice(0, MAX_NAMED_TILE_COUNT) });
  }
  if (badTiles.length > 0) {
    reasons.push({ code: 'playsOffTiles', tiles: badTiles.slice(0, MAX_NAMED_TILE_COUNT) });
  }
  return reasons;
}

function compareLeaves(leave: readonly Tile[], context: ReasonContext): EquityReason[] {
  const { position, valuation, topPlay } = context;
  if (valuation.getLeaveValue(leave) - valuation.getLeaveValue(topPlay.leave) < MIN_GAIN_POINTS) {
    return [];
  }

  const tileReasons = findTileReasons(
    findSurplusTiles(leave, topPlay.leave),
    findSurplusTiles(topPlay.leave, leave),
    context,
  );
  if (tileReasons.length > 0) {
    return tileReasons;
  }

  const { language } = position.ruleSet;
  const improvesBalance =
    valuation.bagCount > 0 && isBalanced(leave, language) && !isBalanced(topPlay.leave, language);
  return [{ code: improvesBalance ? 'balancedLeave' : 'betterLeave' }];
}

function compareOpenings(play: Move, context: ReasonContext): EquityReason[] {
  const { position, valuation, topPlay } = context;
  const gain = valuation.getPenalty(topPlay.placements) - valuation.getPenalty(play.placements);
  if (gain < MIN_GAIN_POINTS) {
    return [];
  }

  const { grid, ruleSet } = position;
  const openings = findOpenings(grid, ruleSet.layout, play.placements);
  const topOpenings = findOpenings(grid, ruleSet.layout, topPlay.placements);
  const premium = WORD_PREMIUMS.find((candidate) => {
    const avoidedOpenings = topOpenings.filter((opening) => opening.premium === candidate);
    return (
      sumOpeningPenalties(avoidedOpenings, valuation.table) >= MIN_GAIN_POINTS &&
      openings.every((opening) => opening.premium !== candidate)
    );
  });
  return premium === undefined ? [] : [{ code: 'avoidsOpening', premium }];
}

/**
 * Returns the advantages of `play` over `context.topPlay`. For a play with the top score, it
 * returns the notable tiles that the play keeps and uses.
 */
export function findReasons(play: Move, context: ReasonContext): EquityReason[] {
  const { position, valuation, topPlay } = context;
  if (valuation.bagCount === 0 && play.leave.length === 0) {
    return [{ code: 'goesOut', bonus: valuation.unseenValue }];
  }

  const leaveReasons =
    play.score === topPlay.score
      ? findTileReasons(
          findSurplusTiles(play.leave, []),
          findSurplusTiles(position.rack, play.leave),
          context,
        )
      : compareLeaves(play.leave, context);
  return leaveReasons.concat(compareOpenings(play, context)).slice(0, MAX_REASON_COUNT);
}
