import { applySoftmax } from './probability';

// Each list is in the order of a model output. A change to one requires retraining.

/** A `blank` shows no letter. A blank that a game displays with its letter is a `letter`. */
export const CELL_KINDS = ['empty', 'letter', 'blank'] as const;
export const LETTER_CLASSES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZÄÅÆÇÑÖØÜ', 'CH', 'LL', 'RR'];
export const PREMIUM_CLASSES = [...'.dtDT'];
/** The point value on a tile. 0 includes the other marks of a blank, and `null` is no value. */
export const VALUE_CLASSES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, null];

type CellKind = (typeof CELL_KINDS)[number];

export function getKindProbabilities(kindLogits: readonly number[]): Record<CellKind, number> {
  const [empty, letter, blank] = applySoftmax(kindLogits);
  return { empty, letter, blank };
}

export function getLetterProbability(kindLogits: readonly number[]): number {
  return getKindProbabilities(kindLogits).letter;
}
