import { listPuzzleWords } from './candidates';
import { createAnswerClues, findViolatedClue, satisfiesClues } from './clues';
import { COLOURS, getPositionMask, MASK_COUNT, type Colour } from './feedback';
import { sumWeights, type WeightedWord } from './prior';
import { isCompleteRow, type DailyPuzzle, type GuessRow } from './puzzle';
import { selectHighest } from './selectHighest';

interface ColourChange {
  rowIndex: number;
  letterIndex: number;
  colour: Colour;
}

export interface ColourFix extends ColourChange {
  /** The number of candidates after the change; at least 1. */
  candidateCount: number;
}

function listColourChanges(row: GuessRow, rowIndex: number): ColourChange[] {
  if (!isCompleteRow(row)) {
    return [];
  }
  return row.colours.flatMap((currentColour, letterIndex) =>
    COLOURS.filter((colour) => colour !== currentColour).map((colour) => ({
      rowIndex,
      letterIndex,
      colour,
    })),
  );
}

function applyColourChange(
  rows: readonly GuessRow[],
  { rowIndex, letterIndex, colour }: ColourChange,
): GuessRow[] {
  const colours = [...rows[rowIndex].colours];
  colours[letterIndex] = colour;
  return rows.map((row, index) => (index === rowIndex ? { letters: row.letters, colours } : row));
}

/**
 * A cell belongs to one clue, so one change can only admit the words that violate exactly one. Those
 * that hold its letter in the same positions are admitted together.
 */
function groupNearMatches(puzzle: DailyPuzzle): WeightedWord[][] {
  const clues = createAnswerClues(puzzle.rows);
  const groups = new Map<number, WeightedWord[]>();
  listPuzzleWords(puzzle).forEach((entry) => {
    const clueIndex = findViolatedClue(entry.word, clues, 0);
    if (clueIndex >= 0 && findViolatedClue(entry.word, clues, clueIndex + 1) < 0) {
      const key = clueIndex * MASK_COUNT + getPositionMask(entry.word, clues[clueIndex].letter);
      const group = groups.get(key) ?? [];
      group.push(entry);
      groups.set(key, group);
    }
  });
  return [...groups.values()];
}

/**
 * Returns the change of one cell that gives the likeliest candidates, or `null` if none gives any.
 * `puzzle` must have no candidate.
 */
export function findColourFix(puzzle: DailyPuzzle): ColourFix | null {
  const groups = groupNearMatches(puzzle);
  const outcomes = puzzle.rows.flatMap(listColourChanges).map((change) => {
    const clues = createAnswerClues(applyColourChange(puzzle.rows, change));
    return {
      change,
      candidates: groups.filter((group) => satisfiesClues(group[0].word, clues)).flat(),
    };
  });
  const fixes = outcomes.filter(({ candidates }) => candidates.length > 0);
  const [best] = selectHighest(fixes, 1, ({ candidates }) => sumWeights(candidates));
  return best === undefined ? null : { ...best.change, candidateCount: best.candidates.length };
}
