export type { EquityTable } from '../src/board/equity/equityTable';
export { evaluateLeaves } from '../src/board/equity/leaveValues';
export { findOpenings } from '../src/board/equity/openings';
export { createEquityPlayer } from './equityPlayer';
export {
  chooseTopScoreMove,
  playGame,
  type GameRules,
  type Move,
  type Player,
  type Turn,
} from './selfPlay';
