import { WORD_LENGTH, type Colour, type GuessRow } from '@word-finder/engine/daily';

export interface CellIndex {
  rowIndex: number;
  letterIndex: number;
}

export const NEXT_COLOURS: Record<Colour, Colour> = {
  gray: 'yellow',
  yellow: 'green',
  green: 'gray',
};

export function joinLetters(rows: readonly GuessRow[]): string {
  return rows.map((row) => row.letters).join('');
}

export function getCompleteRows(rows: readonly GuessRow[]): GuessRow[] {
  return rows.filter((row) => row.letters.length === WORD_LENGTH);
}

/** Distributes `letters` over rows. A cell keeps its colour in `rows` if its letter is unchanged. */
export function replaceLetters(rows: readonly GuessRow[], letters: string): GuessRow[] {
  return Array.from({ length: Math.ceil(letters.length / WORD_LENGTH) }, (_, rowIndex) => {
    const rowLetters = letters.slice(rowIndex * WORD_LENGTH, (rowIndex + 1) * WORD_LENGTH);
    const previousRow = rows.at(rowIndex);
    return {
      letters: rowLetters,
      colours: [...rowLetters].map((letter, index) =>
        previousRow?.letters[index] === letter ? previousRow.colours[index] : 'gray',
      ),
    };
  });
}

export function replaceColour(
  rows: readonly GuessRow[],
  { rowIndex, letterIndex }: CellIndex,
  colour: Colour,
): GuessRow[] {
  const colours = [...rows[rowIndex].colours];
  colours[letterIndex] = colour;
  return rows.map((row, index) => (index === rowIndex ? { ...row, colours } : row));
}
