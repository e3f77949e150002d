import { findUnknownBlanks, type Square } from '@word-finder/engine/board';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useHardwareBack } from '../../../navigation/useHardwareBack';
import { useDictionary } from '../../../state/dictionaries';
import { Button } from '../../../ui/controls/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { Screen } from '../../../ui/layout/Screen';
import type { SquareMark } from '../board/BoardSquare';
import { useBoardSize } from '../board/useBoardSize';
import { ZoomableBoard } from '../board/ZoomableBoard';
import { getGameRuleSet, isSameSquare } from '../gameRules';
import { EditorControls } from './EditorControls';
import { EditorScrollView } from './EditorScrollView';
import { ReviewNotice } from './ReviewNotice';
import { RuleSetChip } from './RuleSetChip';
import { SquarePanel } from './SquarePanel';
import { getCursorSquare } from './typingRun';
import { useBoardEditor, type BoardEditorOptions } from './useBoardEditor';
import { useBoardWarnings } from './useBoardWarnings';

interface BoardEditorProps extends BoardEditorOptions {
  /** Stands above the board while no square is selected. */
  header?: ReactNode;
  uncertainSquares?: Square[];
  renderPhotoCrop?(square: Square): ReactNode;
  onRescan?(): void;
  onSubmit(): void;
}

const MAX_BOARD_HEIGHT_FRACTION = 0.7;

function markSquares(squares: Square[], mark: SquareMark): (Square & { mark: SquareMark })[] {
  return squares.map((square) => ({ ...square, mark }));
}

/** Edits the board, rack and rule set of a typed, saved or scanned game. */
export function BoardEditor({
  header,
  uncertainSquares = [],
  renderPhotoCrop,
  onRescan,
  onSubmit,
  ...options
}: BoardEditorProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const { game, onChange } = options;
  const { grid, ruleSetId, layout } = game;
  const ruleSet = useMemo(
    () => getGameRuleSet({ ruleSetId, layout }, language),
    [ruleSetId, layout, language],
  );
  const editor = useBoardEditor(options, language);
  const selectSquare = useLatestCallback(editor.selectSquare);
  const warnings = useBoardWarnings(game, ruleSet);
  const boardSize = useBoardSize(MAX_BOARD_HEIGHT_FRACTION);
  const { run } = editor;
  const cursorSquare = run && getCursorSquare(run);
  const unknownBlanks = findUnknownBlanks(grid);
  useHardwareBack(run && editor.clearSelection);

  function submitBoard(): void {
    if (unknownBlanks.length > 0) {
      selectSquare(unknownBlanks[0]);
    } else {
      Keyboard.dismiss();
      onSubmit();
    }
  }

  const footer = run ? (
    <SquarePanel
      editor={editor}
      run={run}
      grid={grid}
      ruleSet={ruleSet}
      nextSquare={[...unknownBlanks, ...uncertainSquares].find(
        (square) => !isSameSquare(square, run.start),
      )}
      renderPhotoCrop={renderPhotoCrop}
    />
  ) : (
    <>
      <ReviewNotice
        unknownBlanks={unknownBlanks}
        uncertainSquares={uncertainSquares}
        onSelectSquare={selectSquare}
      />
      <Button label={t('editor.submit')} onPress={submitBoard} />
    </>
  );

  return (
    <Screen footer={footer}>
      <RuleSetChip game={game} ruleSet={ruleSet} onChange={onChange} />
      <EditorScrollView isLocked={run !== null}>
        {!run && header}
        <ZoomableBoard
          grid={grid}
          layout={ruleSet.layout}
          size={boardSize}
          focusedSquare={cursorSquare}
          marks={[
            ...markSquares(run ? [] : warnings.flatMap(({ squares }) => squares), 'invalid'),
            ...markSquares(uncertainSquares, 'uncertain'),
            ...markSquares(cursorSquare ? [cursorSquare] : [], 'selected'),
          ]}
          onPressSquare={selectSquare}
        />
        {!run && (
          <>
            {warnings.map(({ message }) => (
              <Notice key={message} message={message} />
            ))}
            <EditorControls
              editor={editor}
              game={game}
              ruleSet={ruleSet}
              onChange={onChange}
              onRescan={onRescan}
            />
          </>
        )}
      </EditorScrollView>
    </Screen>
  );
}
