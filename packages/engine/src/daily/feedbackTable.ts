import {
  FEEDBACK_CODE_COUNT,
  getLetterCodes,
  getPositionMask,
  MASK_COUNT,
  WORD_LENGTH,
} from './feedback';
import { sumWeights, type WeightedWord } from './prior';

/** The feedback of any guess against a fixed list of candidates. */
export interface FeedbackTable {
  /** Returns the feedback code of `guess` for each candidate. */
  getCodes(guess: string): Uint8Array;
  /** Returns the entropy of the feedback in bits, overestimated by treating letters as independent. */
  estimateEntropy(guess: string): number;
}

/** What one letter, at given positions of a guess, contributes against each candidate. */
interface LetterColumn {
  codes: number[];
  entropy: number;
}

function computeEntropy(codes: readonly number[], probabilities: readonly number[]): number {
  const codeProbabilities = new Float64Array(FEEDBACK_CODE_COUNT);
  const distinctCodes: number[] = [];
  for (let index = 0; index < codes.length; index++) {
    const code = codes[index];
    if (codeProbabilities[code] === 0) {
      distinctCodes.push(code);
    }
    codeProbabilities[code] += probabilities[index];
  }
  return distinctCodes.reduce(
    (entropy, code) => entropy - codeProbabilities[code] * Math.log2(codeProbabilities[code]),
    0,
  );
}

/** Thousands of guesses share a few hundred letter columns, each of which is computed once. */
export function createFeedbackTable(candidates: readonly WeightedWord[]): FeedbackTable {
  const totalWeight = sumWeights(candidates);
  const probabilities = candidates.map(({ weight }) => weight / totalWeight);
  const emptyColumn: LetterColumn = { codes: candidates.map(() => 0), entropy: 0 };
  const answerMasksByLetter: Record<string, number[]> = {};
  const columns = new Map<number, LetterColumn>();

  function createColumn(letter: string, guessMask: number): LetterColumn {
    answerMasksByLetter[letter] ??= candidates.map(({ word }) => getPositionMask(word, letter));
    const letterCodes = getLetterCodes(guessMask);
    const codes = answerMasksByLetter[letter].map((answerMask) => letterCodes[answerMask]);
    return { codes, entropy: computeEntropy(codes, probabilities) };
  }

  /** A repeated letter's column belongs to its first occurrence. */
  function getColumn(guess: string, index: number): LetterColumn {
    const letter = guess[index];
    const guessMask = getPositionMask(guess, letter);
    if (guessMask & ((1 << index) - 1)) {
      return emptyColumn;
    }
    const key = letter.charCodeAt(0) * MASK_COUNT + guessMask;
    let column = columns.get(key);
    if (column === undefined) {
      column = createColumn(letter, guessMask);
      columns.set(key, column);
    }
    return column;
  }

  return {
    getCodes(guess) {
      const [first, second, third, fourth, fifth] = Array.from(
        guess,
        (_, index) => getColumn(guess, index).codes,
      );
      const codes = new Uint8Array(candidates.length);
      for (let index = 0; index < first.length; index++) {
        codes[index] = first[index] + second[index] + third[index] + fourth[index] + fifth[index];
      }
      return codes;
    },
    estimateEntropy(guess) {
      let entropy = 0;
      for (let index = 0; index < WORD_LENGTH; index++) {
        entropy += getColumn(guess, index).entropy;
      }
      return entropy;
    },
  };
}
