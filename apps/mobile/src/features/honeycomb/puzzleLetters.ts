import { parseRack, type LanguageCode } from '@word-finder/engine/rules';
import { HONEYCOMB_LETTER_COUNT } from '@word-finder/engine/search';

export interface PuzzleLetters {
  /** Distinct letters. The first is the center. */
  letters: string[];
  notice: 'invalidCharacter' | 'repeatedLetter' | 'tooManyLetters' | null;
}

export function parsePuzzleLetters(text: string, language: LanguageCode): PuzzleLetters {
  const { tiles, notices } = parseRack(text, {
    language,
    maxTileCount: Infinity,
    maxBlankCount: 0,
    joinsDigraphs: false,
  });
  const distinctLetters = [...new Set(tiles)];
  const letters = distinctLetters.slice(0, HONEYCOMB_LETTER_COUNT);

  if (notices.length > 0) {
    return { letters, notice: 'invalidCharacter' };
  }
  if (distinctLetters.length > HONEYCOMB_LETTER_COUNT) {
    return { letters, notice: 'tooManyLetters' };
  }
  return { letters, notice: distinctLetters.length < tiles.length ? 'repeatedLetter' : null };
}

/** Returns `letters` with the center and the letter at `index` exchanged. */
export function moveToCenter(letters: readonly string[], index: number): string[] {
  const reorderedLetters = [...letters];
  reorderedLetters[0] = letters[index];
  reorderedLetters[index] = letters[0];
  return reorderedLetters;
}
