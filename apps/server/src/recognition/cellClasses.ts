import { applySoftmax } from './probability';

// Each list is in the order of a model output. A change to one requires retraining.

/** A `blank` shows no letter. An `assignedBlank` is a blank that a game displays with its letter. */
export const CELL_KINDS = ['empty', 'letter', 'blank', 'assignedBlank'] as const;
export const LETTER_CLASSES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZÄÅÆÇÑÖØÜ', 'CH', 'LL', 'RR'];
export const PREMIUM_CLASSES = [...'.dtDT'];

export type CellKind = (typeof CELL_KINDS)[number];

export function getKindProbabilities(kindLogits: readonly number[]): Record<CellKind, number> {
  const [empty, letter, blank, assignedBlank] = applySoftmax(kindLogits);
  return { empty, letter, blank, assignedBlank };
}

/** Returns the probability that a cell shows a letter, on a regular tile or on a blank. */
export function getLetterProbability(kindLogits: readonly number[]): number {
  const { letter, assignedBlank } = getKindProbabilities(kindLogits);
  return letter + assignedBlank;
}
