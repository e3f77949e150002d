import {
  getCellLetter,
  isBlankCell,
  isOnBoard,
  offsetSquare,
  placeTiles,
  type Cell,
  type Direction,
  type Square,
} from '@word-finder/engine/board';
import type { LanguageCode } from '@word-finder/engine/rules';
import { useState } from 'react';

import type { Game } from '../../../database/games';
import { isSameSquare } from '../gameRules';
import {
  applyRun,
  getCursorSquare,
  getEditedSquare,
  replaceRunText,
  type TypingRun,
} from './typingRun';

export interface BoardEditorOptions {
  game: Game;
  /** The change that reverts the step which led to `game`, such as a play. */
  initialUndo?: Partial<Game>;
  onChange(game: Game): void;
  onSelectSquare?(square: Square): void;
}

export interface BoardEditorState {
  /** `null` while no square is selected. */
  run: TypingRun | null;
  canUndo: boolean;
  /** Selecting the square that has the cursor turns the direction. */
  selectSquare(square: Square): void;
  moveCursor(distance: number): void;
  turnDirection(): void;
  setText(text: string): void;
  toggleBlank(): void;
  eraseSquare(): void;
  undoChange(): void;
  clearSelection(): void;
}

const OTHER_DIRECTIONS: Record<Direction, Direction> = { across: 'down', down: 'across' };

export function useBoardEditor(
  { game, initialUndo, onChange, onSelectSquare }: BoardEditorOptions,
  language: LanguageCode,
): BoardEditorState {
  const [run, setRun] = useState<TypingRun | null>(null);
  const [undoStack, setUndoStack] = useState(initialUndo ? [initialUndo] : []);
  const direction = run?.direction ?? 'across';

  function startRun(start: Square, overrides: Partial<TypingRun> = {}): void {
    if (isOnBoard(start)) {
      setRun({ start, direction, baseGrid: game.grid, tiles: [], ...overrides });
      onSelectSquare?.(start);
    }
  }

  /** A whole run is one undo step. */
  function updateRun(newRun: TypingRun): void {
    if (newRun.tiles.length > 0 && undoStack.at(-1)?.grid !== newRun.baseGrid) {
      setUndoStack([...undoStack, { grid: newRun.baseGrid }]);
    }
    setRun(newRun);
    onChange({ ...game, grid: applyRun(newRun) });
  }

  function setCell(square: Square, cell: Cell, cursorSquare: Square): void {
    const grid = placeTiles(game.grid, [{ ...square, cell }]);
    if (cell !== game.grid[square.row][square.col]) {
      setUndoStack([...undoStack, { grid: game.grid }]);
      onChange({ ...game, grid });
    }
    startRun(cursorSquare, { baseGrid: grid });
  }

  function deleteBackward({ start }: TypingRun): void {
    const square =
      game.grid[start.row][start.col] === '' ? offsetSquare(start, direction, -1) : start;
    if (isOnBoard(square)) {
      setCell(square, '', square);
    }
  }

  function toggleBlank(currentRun: TypingRun): void {
    const square = getEditedSquare(currentRun);
    const cell = game.grid[square.row][square.col];
    setCell(
      square,
      isBlankCell(cell) ? getCellLetter(cell) : cell.toLowerCase(),
      getCursorSquare(currentRun),
    );
  }

  function undoChange(): void {
    const previousGame = { ...game, ...undoStack.at(-1) };
    setUndoStack(undoStack.slice(0, -1));
    setRun(run && { ...run, baseGrid: previousGame.grid, tiles: [] });
    onChange(previousGame);
  }

  return {
    run,
    canUndo: undoStack.length > 0,
    selectSquare: (square) =>
      startRun(
        square,
        run && isSameSquare(square, getCursorSquare(run))
          ? { direction: OTHER_DIRECTIONS[direction] }
          : {},
      ),
    moveCursor: (distance) =>
      run && startRun(offsetSquare(getCursorSquare(run), direction, distance)),
    // Letters that were already typed turn too, since the direction was chosen too late for them.
    turnDirection: () =>
      run &&
      updateRun(
        replaceRunText(
          { ...run, direction: OTHER_DIRECTIONS[direction] },
          run.tiles.join(' '),
          language,
        ),
      ),
    setText: (text) =>
      run &&
      (text === '' && run.tiles.length === 0
        ? deleteBackward(run)
        : updateRun(replaceRunText(run, text, language))),
    toggleBlank: () => run && toggleBlank(run),
    eraseSquare: () => run && setCell(getEditedSquare(run), '', getEditedSquare(run)),
    undoChange,
    clearSelection: () => setRun(null),
  };
}
