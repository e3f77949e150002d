export { findBoardProblems, type BoardProblem } from './boardProblems';
export {
  findBlankLetters,
  findBoardWords,
  findUnknownBlanks,
  findUnknownWords,
  type BoardWord,
} from './boardWords';
export type { Exchange } from './equity/exchange';
export { rankPlaysByEquity, type EquityPlay, type EquityRanking } from './equity/rankPlaysByEquity';
export type { EquityReason } from './equity/reasons';
export {
  EMPTY_GRID,
  formatSquare,
  getCellLetter,
  getCellValue,
  isBlankCell,
  isOnBoard,
  offsetSquare,
  placeTiles,
  UNKNOWN_BLANK,
  type Cell,
  type Direction,
  type Grid,
  type Placement,
  type Square,
} from './grid';
export { parseCells, parseGrid } from './gridText';
export type { PlayHint } from './hints';
export type { Position } from './position';
export { getPremium, type Premium } from './premiums';
export { scorePlay, type ScoredPlay, type ScoredWord } from './scoring';
export { countPlays, findTopPlays, type Play } from './topPlays';
export { getUnseenTiles, type UnseenTiles } from './unseenTiles';
export { getWordPlacements } from './wordPlacements';
