import { LANGUAGES } from '../../rules/languages';
import { countBlanks } from '../../rules/rackInput';
import type { Tile } from '../../rules/tiles';
import { getSubsetTiles } from '../generator/rackIndex';
import type { Candidate } from '../generator/ranking';
import { getCellValue } from '../grid';
import type { Position } from '../position';
import type { WordPremium } from './equityTable';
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

interface ReasonContext {
  position: Position;
  valuation: EquityValuation;
  /** The highest-scoring play. */
  topPlay: Candidate;
}

const MAX_REASON_COUNT = 2;
const MAX_NAMED_TILE_COUNT = 3;
const MIN_GAIN_POINTS = 0.5;
const GOOD_TILE_POINTS = 4;
const BAD_TILE_POINTS = -3;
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
    ? valuation.leaveValues[1 << position.rack.indexOf(tile)]
    : -getCellValue(tile, position.ruleSet);
}

/** Returns whether `leave` has about as many vowels as consonants, and no bad tile. */
function isBalanced(leave: readonly Tile[], context: ReasonContext): boolean {
  const { vowels } = LANGUAGES[context.position.ruleSet.language];
  const vowelCount = leave.filter((tile) => vowels.includes(tile)).length;
  const consonantCount = leave.length - vowelCount - countBlanks(leave);
  return (
    Math.min(vowelCount, consonantCount) > 0 &&
    Math.abs(vowelCount - consonantCount) <= 1 &&
    leave.every((tile) => getTileEquity(tile, context) > BAD_TILE_POINTS)
  );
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

function compareLeaves(play: Candidate, context: ReasonContext): EquityReason[] {
  const { position, valuation, topPlay } = context;
  if (valuation.leaveValues[play.leave] - valuation.leaveValues[topPlay.leave] < MIN_GAIN_POINTS) {
    return [];
  }

  const leave = getSubsetTiles(position.rack, play.leave);
  const topLeave = getSubsetTiles(position.rack, topPlay.leave);
  const tileReasons = findTileReasons(
    findSurplusTiles(leave, topLeave),
    findSurplusTiles(topLeave, leave),
    context,
  );
  if (tileReasons.length > 0) {
    return tileReasons;
  }

  const improvesBalance =
    valuation.bagCount > 0 && isBalanced(leave, context) && !isBalanced(topLeave, context);
  return [{ code: improvesBalance ? 'balancedLeave' : 'betterLeave' }];
}

function compareOpenings(play: Candidate, context: ReasonContext): EquityReason[] {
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

function findNotableTiles(play: Candidate, context: ReasonContext): EquityReason[] {
  const { rack } = context.position;
  const leave = getSubsetTiles(rack, play.leave);
  return findTileReasons(findSurplusTiles(leave, []), findSurplusTiles(rack, leave), context);
}

/**
 * Returns the advantages of `play` over `context.topPlay`. With a `scoreDeficit` of 0, it returns
 * the notable tiles that `play` keeps and uses.
 */
export function findReasons(
  play: Candidate,
  scoreDeficit: number,
  context: ReasonContext,
): EquityReason[] {
  const { bagCount, unseenValue } = context.valuation;
  if (bagCount === 0 && play.leave === 0) {
    return [{ code: 'goesOut', bonus: unseenValue }];
  }

  const leaveReasons =
    scoreDeficit === 0 ? findNotableTiles(play, context) : compareLeaves(play, context);
  return leaveReasons.concat(compareOpenings(play, context)).slice(0, MAX_REASON_COUNT);
}
