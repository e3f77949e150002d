import { MAX_ROW_COUNT, WORD_LENGTH, type Colour, type GuessRow } from '@word-finder/engine/daily';
import { parseRack } from '@word-finder/engine/rules';
import { useMemo, useState } from 'react';

import { saveDailySession } from '../../database/dailySessions';
import { useDictionary } from '../../state/dictionaries';
import { useDatabaseWrite } from '../../state/useDatabaseWrite';
import {
  getCompleteRows,
  joinLetters,
  replaceColour,
  replaceLetters,
  type CellIndex,
} from './guessRows';

export interface DailySessionState {
  rows: readonly GuessRow[];
  /** Keeps its identity while a partial row is typed, so that typing repeats no search. */
  completeRows: readonly GuessRow[];
  hasInvalidCharacter: boolean;
  setRows(rows: readonly GuessRow[]): void;
  setText(text: string): void;
  /** Enters `word` after the complete rows, replacing any partial row. */
  addGuess(word: string): void;
  setColour(cell: CellIndex, colour: Colour): void;
}

export function useDailySession(date: string, initialRows: readonly GuessRow[]): DailySessionState {
  const { id: dictionaryId, language } = useDictionary();
  const runWrite = useDatabaseWrite();
  const [rows, setUnsavedRows] = useState(initialRows);
  const [hasInvalidCharacter, setHasInvalidCharacter] = useState(false);
  const serializedRows = JSON.stringify(getCompleteRows(rows));
  const completeRows = useMemo((): GuessRow[] => JSON.parse(serializedRows), [serializedRows]);

  function setRows(newRows: readonly GuessRow[]): void {
    setUnsavedRows(newRows);
    setHasInvalidCharacter(false);
    void runWrite((database) =>
      saveDailySession(database, { id: language, date, rows: newRows, dictionaryId }),
    );
  }

  function setText(text: string): void {
    const { tiles, notices } = parseRack(text, {
      language,
      maxTileCount: MAX_ROW_COUNT * WORD_LENGTH,
      maxBlankCount: 0,
      joinsDigraphs: false,
    });
    setRows(replaceLetters(rows, tiles.join('')));
    setHasInvalidCharacter(notices.includes('invalidCharacter'));
  }

  return {
    rows,
    completeRows,
    hasInvalidCharacter,
    setRows,
    setText,
    addGuess: (word) => setText(joinLetters(completeRows) + word),
    setColour: (cell, colour) => setRows(replaceColour(rows, cell, colour)),
  };
}
