import { createFeedbackTable, type FeedbackTable } from './feedbackTable';
import { sumWeights, type WeightedWord } from './prior';
import { MAX_ROW_COUNT } from './puzzle';
import { flatMapChunks, type Pausable } from './scheduling';
import { selectHighest } from './selectHighest';
import { createSimulator } from './simulator';

/** A sample is drawn from the likeliest candidates that hold this share of the weight. */
const SAMPLED_WEIGHT_SHARE = 0.95;
const PROBE_CHUNK_SIZE = 500;
const GUESS_CHUNK_SIZE = 50;

export interface GuessSearch {
  /** At least one, likeliest first. */
  candidates: readonly WeightedWord[];
  /** The words that may be played, likeliest first. */
  allowedGuesses: readonly WeightedWord[];
  /** The row in which the guess is played. */
  rowIndex: number;
  isHardMode: boolean;
}

export interface SearchLimits {
  /** More candidates than this are represented by a sample. */
  sampleSize: number;
  /** The number of probes: guesses from outside the sample, played for their information. */
  probeCount: number;
  /** The number of guesses that are simulated and returned. */
  resultCount: number;
}

export interface RatedGuess {
  word: string;
  /** The expected number of rows after this guess, including the penalty for a lost game. */
  cost: number;
}

function sampleCandidates(
  candidates: readonly WeightedWord[],
  sampleSize: number,
): readonly WeightedWord[] {
  if (candidates.length <= sampleSize) {
    return candidates;
  }
  let remainingWeight = SAMPLED_WEIGHT_SHARE * sumWeights(candidates);
  let likelyCount = 0;
  while (remainingWeight > 0) {
    remainingWeight -= candidates[likelyCount++].weight;
  }
  const stride = Math.max(1, likelyCount / sampleSize);
  return Array.from({ length: sampleSize }, (_, index) => candidates[Math.floor(index * stride)]);
}

function* selectProbes(
  allowedGuesses: readonly WeightedWord[],
  table: FeedbackTable,
  probeCount: number,
): Pausable<string[]> {
  let probes: string[] = [];
  for (let startIndex = 0; startIndex < allowedGuesses.length; startIndex += PROBE_CHUNK_SIZE) {
    const chunk = allowedGuesses
      .slice(startIndex, startIndex + PROBE_CHUNK_SIZE)
      .map(({ word }) => word);
    probes = selectHighest(probes.concat(chunk), probeCount, table.estimateEntropy);
    yield;
  }
  return probes;
}

/**
 * Returns the guesses that are expected to finish soonest, best first. Entropy selects the probes,
 * an estimate narrows them and the candidates to `resultCount`, and a simulation orders those.
 */
export function* searchGuesses(
  { candidates, allowedGuesses, rowIndex, isHardMode }: GuessSearch,
  { sampleSize, probeCount, resultCount }: SearchLimits,
): Pausable<RatedGuess[]> {
  const sample = sampleCandidates(candidates, sampleSize);
  const table = createFeedbackTable(sample);
  const canProbeHelp = candidates.length > 2 && rowIndex < MAX_ROW_COUNT - 1;
  const probes = canProbeHelp ? yield* selectProbes(allowedGuesses, table, probeCount) : [];
  const words = [...new Set([...sample.map(({ word }) => word), ...probes])];

  const sampleWeight = sumWeights(sample);
  const probabilities = sample.map(({ weight }) => weight / sampleWeight);
  const codesByGuess = yield* flatMapChunks(words, GUESS_CHUNK_SIZE, (chunk) =>
    chunk.map(table.getCodes),
  );
  const { estimateCost, simulateCost } = createSimulator({
    probabilities,
    codesByGuess,
    isHardMode,
  });

  const group = [...sample.keys()];
  const usefulGuesses = [...words.keys()].filter(
    (guess) =>
      guess < sample.length || codesByGuess[guess].some((code, _, codes) => code !== codes[0]),
  );
  const simulatedGuesses = selectHighest(
    usefulGuesses,
    resultCount,
    (guess) => -estimateCost(guess, group, rowIndex),
  );
  const ratedGuesses: RatedGuess[] = [];
  for (const guess of simulatedGuesses) {
    yield;
    ratedGuesses.push({ word: words[guess], cost: simulateCost(guess, group, rowIndex) });
  }
  return selectHighest(ratedGuesses, resultCount, ({ cost }) => -cost);
}
