import type { WordFilter } from '@word-finder/engine/search';

/** Something that a word can have or lack. `null` means that no filters express that case. */
export interface Feature {
  present: WordFilter[] | null;
  absent: WordFilter[] | null;
}

export function negateFeature({ present, absent }: Feature): Feature {
  return { present: absent, absent: present };
}

/** Returns the feature of a word that contains at least one of `alternatives`. */
export function createSubstringFeature(alternatives: string[]): Feature {
  return {
    present: [{ type: 'substring', alternatives }],
    absent: [{ type: 'substring', alternatives, isNegated: true }],
  };
}
