/**
 * Guesses and candidates are indexes here: guess `index` is candidate `index`, and the guesses past
 * the last candidate are probes. A group is an ascending array of candidates, so likeliest first.
 * A cost is the number of further rows that each candidate needs, summed by probability.
 */
import { ALL_GREEN_CODE, FEEDBACK_CODE_COUNT } from './feedback';
import { MAX_ROW_COUNT } from './puzzle';

/** The cost of the first row past `MAX_ROW_COUNT`, which makes a lost game worse than a slow one. */
const LOSS_COST = 25;

/** The share of a group that needs a third guess grows by about this much when its size doubles. */
const THIRD_GUESS_RATE = 0.16;

interface SimulatorInput {
  /** By candidate, in descending order. */
  probabilities: readonly number[];
  /** Feedback codes by guess, then by candidate. */
  codesByGuess: readonly Uint8Array[];
  isHardMode: boolean;
}

type CostFunction = (guess: number, group: readonly number[], rowIndex: number) => number;

/** Both functions return the cost of the rows after `rowIndex`, where `guess` is played. */
interface Simulator {
  /** Judges by the sizes of the groups that the feedback leaves. */
  estimateCost: CostFunction;
  /** Plays every group to its end, always choosing the guess of lowest estimated cost. */
  simulateCost: CostFunction;
}

function getRowCost(rowIndex: number): number {
  return rowIndex === MAX_ROW_COUNT ? LOSS_COST : 1;
}

/** Estimates the rows, from `rowIndex` on, that find the candidate at index `rank` of its group. */
function estimateRankCost(rank: number, rowIndex: number): number {
  if (rank === 0) {
    return getRowCost(rowIndex);
  }
  const thirdGuessShare = THIRD_GUESS_RATE * Math.log2(rank);
  return (
    getRowCost(rowIndex) + getRowCost(rowIndex + 1) + thirdGuessShare * getRowCost(rowIndex + 2)
  );
}

/** Splits `group` by feedback, without the candidate that the guess solves. */
function splitGroup(group: readonly number[], codes: Uint8Array): number[][] {
  const groupsByCode = new Map<number, number[]>();
  group.forEach((candidate) => {
    const subgroup = groupsByCode.get(codes[candidate]) ?? [];
    subgroup.push(candidate);
    groupsByCode.set(codes[candidate], subgroup);
  });
  groupsByCode.delete(ALL_GREEN_CODE);
  return [...groupsByCode.values()];
}

export function createSimulator({
  probabilities,
  codesByGuess,
  isHardMode,
}: SimulatorInput): Simulator {
  const allGuesses = codesByGuess.map((_, guess) => guess);
  const rankCostsByRow: number[][] = [];
  // `sizesByCode[code]` is current where `versionsByCode[code]` is `version`, which avoids clearing it.
  const sizesByCode = new Array<number>(FEEDBACK_CODE_COUNT).fill(0);
  const versionsByCode = new Array<number>(FEEDBACK_CODE_COUNT).fill(0);
  let version = 0;

  function estimateCost(guess: number, group: readonly number[], rowIndex: number): number {
    rankCostsByRow[rowIndex] ??= probabilities.map((_, rank) =>
      estimateRankCost(rank, rowIndex + 1),
    );
    const rankCosts = rankCostsByRow[rowIndex];
    const codes = codesByGuess[guess];
    let cost = 0;
    version++;
    for (let index = 0; index < group.length; index++) {
      const candidate = group[index];
      if (candidate !== guess) {
        const code = codes[candidate];
        const rank = versionsByCode[code] === version ? sizesByCode[code] : 0;
        versionsByCode[code] = version;
        sizesByCode[code] = rank + 1;
        cost += probabilities[candidate] * rankCosts[rank];
      }
    }
    return cost;
  }

  /** Stops at the first guess whose cost is `lowerBound`. */
  function findCheapestGuess(
    guesses: readonly number[],
    group: readonly number[],
    rowIndex: number,
    lowerBound: number,
  ): { guess: number; cost: number } {
    let cheapest = { guess: guesses[0], cost: Infinity };
    for (let index = 0; index < guesses.length && cheapest.cost > lowerBound; index++) {
      const cost = estimateCost(guesses[index], group, rowIndex);
      if (cost < cheapest.cost) {
        cheapest = { guess: guesses[index], cost };
      }
    }
    return cheapest;
  }

  function simulateGroupCost(group: readonly number[], rowIndex: number): number {
    const probability = group.reduce((sum, candidate) => sum + probabilities[candidate], 0);
    const member = findCheapestGuess(group, group, rowIndex, 0);
    // A guess from outside the group always needs another row, and hard mode seldom allows one.
    const minProbeCost = probability * getRowCost(rowIndex + 1);
    const isMemberBest = isHardMode || member.cost <= minProbeCost;
    const { guess } = isMemberBest
      ? member
      : findCheapestGuess(allGuesses, group, rowIndex, minProbeCost);
    return probability * getRowCost(rowIndex) + simulateCost(guess, group, rowIndex);
  }

  function simulateCost(guess: number, group: readonly number[], rowIndex: number): number {
    return splitGroup(group, codesByGuess[guess]).reduce(
      (cost, subgroup) => cost + simulateGroupCost(subgroup, rowIndex + 1),
      0,
    );
  }

  return { estimateCost, simulateCost };
}
