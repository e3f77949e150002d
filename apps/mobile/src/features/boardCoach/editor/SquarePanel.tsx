import {
  formatSquare,
  getCellLetter,
  isBlankCell,
  UNKNOWN_BLANK,
  type Grid,
  type Square,
} from '@word-finder/engine/board';
import type { RuleSet } from '@word-finder/engine/rules';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputInstance } from 'react-native';

import { Button } from '../../../ui/controls/Button';
import { CoveredInput } from '../../../ui/controls/CoveredInput';
import { useAnnouncement } from '../../../ui/feedback/useAnnouncement';
import { Column, Row } from '../../../ui/layout/Stack';
import { RowLabel } from '../../../ui/lists/labeledRows';
import { createStyles } from '../../../ui/theme/createStyles';
import { SPACING } from '../../../ui/theme/tokens';
import { Tile } from '../../../ui/tiles/Tile';
import { BlankLetterKeys, SquareKeys } from './SquareKeys';
import { getEditedSquare, getRunText, type TypingRun } from './typingRun';
import type { BoardEditorState } from './useBoardEditor';

interface SquarePanelProps {
  editor: BoardEditorState;
  run: TypingRun;
  grid: Grid;
  ruleSet: RuleSet;
  /** The next square that needs the player's attention. */
  nextSquare: Square | undefined;
  renderPhotoCrop?(square: Square): ReactNode;
}

const ENLARGED_SQUARE_SIZE = 52;

/** The editor of the selected square, which stands above the keyboard. */
export function SquarePanel({
  editor,
  run,
  grid,
  ruleSet,
  nextSquare,
  renderPhotoCrop,
}: SquarePanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const square = getEditedSquare(run);
  const cell = grid[square.row][square.col];
  const letter = getCellLetter(cell);
  const text = getRunText(run, ruleSet.language);
  const isUnknownBlank = cell === UNKNOWN_BLANK;
  useAnnouncement(`${formatSquare(square)} ${letter}`);

  useEffect(() => inputRef.current?.focus(), [run]);

  return (
    <Column gap="xs">
      <Row gap="sm">
        {renderPhotoCrop?.(square)}
        <Column fills>
          <CoveredInput
            ref={inputRef}
            label={t('editor.input')}
            value={text}
            coverColor="background"
            onChangeText={editor.setText}
            onFocusChange={setIsFocused}
          >
            <View style={styles.square}>
              {cell === '' ? (
                <View style={[styles.emptySquare, isFocused && styles.focusedSquare]} />
              ) : (
                <Tile
                  letter={letter}
                  value={ruleSet.tileValues[letter]}
                  isBlank={isBlankCell(cell)}
                  size={ENLARGED_SQUARE_SIZE}
                />
              )}
              <RowLabel
                title={formatSquare(square)}
                subtitle={isUnknownBlank ? t('editor.whichLetter') : t('editor.typeHint')}
              />
            </View>
          </CoveredInput>
        </Column>
        {nextSquare ? (
          <Button label={t('editor.next')} onPress={() => editor.selectSquare(nextSquare)} />
        ) : (
          <Button label={t('common.done')} onPress={editor.clearSelection} />
        )}
      </Row>
      {isUnknownBlank && <BlankLetterKeys grid={grid} square={square} onPress={editor.setText} />}
      <SquareKeys
        editor={editor}
        direction={run.direction}
        cell={cell}
        onPressLetter={(extraLetter) => editor.setText(text + extraLetter)}
      />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  square: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    pointerEvents: 'none',
  },
  emptySquare: {
    width: ENLARGED_SQUARE_SIZE,
    height: ENLARGED_SQUARE_SIZE,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: 11,
    backgroundColor: colors.surface,
  },
  focusedSquare: { borderColor: colors.primary },
}));
