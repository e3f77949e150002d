import { findCandidates } from './candidates';
import { WORD_LENGTH } from './feedback';
import { SUGGESTION_COUNT, type DailyPuzzle, type Suggestion } from './puzzle';
import { selectHighest } from './selectHighest';

/** Returns the number of `words` that contain each letter. */
function countWordsByLetter(words: readonly string[]): Record<string, number> {
  const wordCounts: Record<string, number> = {};
  words.forEach((word) => {
    for (let index = 0; index < WORD_LENGTH; index++) {
      const letter = word[index];
      if (word.indexOf(letter) === index) {
        wordCounts[letter] = (wordCounts[letter] ?? 0) + 1;
      }
    }
  });
  return wordCounts;
}

/** Returns the candidates whose distinct letters occur in the most candidates; likelier ones win ties. */
export function rankGuessesByCoverage(puzzle: DailyPuzzle): Suggestion[] {
  const candidates = findCandidates(puzzle);
  const wordCounts = countWordsByLetter(candidates);

  function getCoverage(word: string): number {
    let coverage = 0;
    for (let index = 0; index < WORD_LENGTH; index++) {
      const letter = word[index];
      if (word.indexOf(letter) === index) {
        coverage += wordCounts[letter];
      }
    }
    return coverage;
  }

  const words = selectHighest(candidates, SUGGESTION_COUNT, getCoverage);
  return words.map((word) => ({
    word,
    isCandidate: true,
    strength: getCoverage(word) / getCoverage(words[0]),
  }));
}
