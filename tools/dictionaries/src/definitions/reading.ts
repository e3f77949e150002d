import type { PartOfSpeech } from '@word-finder/engine/definitions';
import { foldText, type LanguageCode } from '@word-finder/engine/rules';

export interface Sense {
  lemma: string;
  partOfSpeech: PartOfSpeech | null;
  gloss: string;
}

/** One way to read a spelling: "rose" is the flower, and also a form of "rise". */
export interface Reading {
  form: string;
  sense: Sense;
  /** How likely a player is to mean this reading, relative to the others of the same folded word. */
  weight: number;
}

/** Whether an unfolded spelling is in a bundled list of the language. */
export type WordPredicate = (form: string) => boolean;

/** Maps each folded word to the sense of its reading of highest weight. The first one wins a tie. */
export function selectSenses(
  readings: readonly Reading[],
  language: LanguageCode,
): Map<string, Sense> {
  const bestReadings = new Map<string, Reading>();
  for (const reading of readings) {
    const word = foldText(reading.form, language);
    if (reading.weight > (bestReadings.get(word)?.weight ?? 0)) {
      bestReadings.set(word, reading);
    }
  }
  return new Map([...bestReadings].map(([word, { sense }]) => [word, sense]));
}
