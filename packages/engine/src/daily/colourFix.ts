import { listPuzzleWords } from './candidates';
import { createAnswerClues, satisfiesClues } from './clues';
import { COLOURS, type Colour } from './feedback';
import { sumWeights } from './prior';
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

/** Returns the change of one cell that gives the likeliest candidates, or `null` if none gives any. */
export function findColourFix(puzzle: DailyPuzzle): ColourFix | null {
  // A cell belongs to one clue, so only a word that violates at most one can become a candidate.
  const clues = createAnswerClues(puzzle.rows);
  const nearMatches = listPuzzleWords(puzzle).filter(({ word }) => satisfiesClues(word, clues, 1));

  const outcomes = puzzle.rows.flatMap(listColourChanges).map((change) => {
    const changedClues = createAnswerClues(applyColourChange(puzzle.rows, change));
    return {
      change,
      candidates: nearMatches.filter(({ word }) => satisfiesClues(word, changedClues)),
    };
  });
  const fixes = outcomes.filter(({ candidates }) => candidates.length > 0);
  const [best] = selectHighest(fixes, 1, ({ candidates }) => sumWeights(candidates));
  return best === undefined ? null : { ...best.change, candidateCount: best.candidates.length };
}
