import {
  formatSquare,
  type Direction,
  type EquityPlay,
  type EquityReason,
  type Play,
  type PlayHint,
  type ScoredWord,
  type Square,
} from '@word-finder/engine/board';
import { BLANK, type Tile } from '@word-finder/engine/rules';
import type { TFunction } from 'i18next';

const MAX_HINT_COUNT = 2;

export function describePosition(start: Square & { direction: Direction }, t: TFunction): string {
  return t(`board.positions.${start.direction}`, { square: formatSquare(start) });
}

/** Returns a list such as "the blank, E and S". */
export function describeTiles(tiles: readonly Tile[], t: TFunction): string {
  const names = tiles.map((tile) => (tile === BLANK ? t('plays.theBlank') : tile));
  return names.length < 2
    ? names.join('')
    : t('plays.list', { items: names.slice(0, -1).join(', '), lastItem: names.at(-1) });
}

function describeHint(hint: PlayHint, t: TFunction): string {
  switch (hint.code) {
    case 'bingo':
      return t('plays.hints.bingo');
    case 'premium':
      return t(`plays.hints.${hint.premium}`) + (hint.count > 1 ? ` ×${hint.count}` : '');
    case 'crossWords':
      return t('plays.hints.crossWords', { words: hint.words.join(', ') });
  }
}

function describeReason(reason: EquityReason, t: TFunction): string {
  switch (reason.code) {
    case 'keepsTiles':
    case 'playsOffTiles':
      return t(`plays.reasons.${reason.code}`, { tiles: describeTiles(reason.tiles, t) });
    case 'avoidsOpening':
      return t(`plays.reasons.avoidsOpening.${reason.premium}`);
    default:
      return t(`plays.reasons.${reason.code}`);
  }
}

function describeEquity({ scoreDeficit, reasons }: EquityPlay, t: TFunction): string {
  const score =
    scoreDeficit === 0 ? t('plays.rankings.score') : t('plays.pointsLess', { count: scoreDeficit });
  if (reasons.length === 0) {
    return score;
  }
  const reason = reasons.map((equityReason) => describeReason(equityReason, t)).join(' · ');
  return t(scoreDeficit === 0 ? 'plays.scoreAndReason' : 'plays.scoreButReason', { score, reason });
}

/** Returns the line below a play's word: its reason if it was ranked by equity, or else its hints. */
export function describePlay(play: Play | EquityPlay, t: TFunction): string {
  if ('equity' in play) {
    return describeEquity(play, t);
  }
  const leaveHints =
    play.leave.length > 0 ? [t('plays.reasons.keepsTiles', { tiles: play.leave.join(' ') })] : [];
  const text = [...play.hints.map((hint) => describeHint(hint, t)), ...leaveHints]
    .slice(0, MAX_HINT_COUNT)
    .join(' · ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns the arithmetic of a word's score, such as "(3×2 + 1 + 1) × 3". */
export function formatWordScore({ tiles, wordMultiplier }: ScoredWord): string {
  const sum = tiles
    .map(({ value, letterMultiplier }) =>
      letterMultiplier > 1 ? `${value}×${letterMultiplier}` : value,
    )
    .join(' + ');
  return wordMultiplier > 1 ? `(${sum}) × ${wordMultiplier}` : sum;
}
