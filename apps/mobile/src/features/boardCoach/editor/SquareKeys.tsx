import {
  findBlankLetters,
  isBlankCell,
  UNKNOWN_BLANK,
  type Cell,
  type Direction,
  type Grid,
  type Square,
} from '@word-finder/engine/board';
import { LANGUAGES } from '@word-finder/engine/rules';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDictionary } from '../../../state/dictionaries';
import { useLexicon } from '../../../state/lexicon';
import { Chip } from '../../../ui/controls/Chip';
import { ChipGroup } from '../../../ui/controls/ChipGroup';
import { IconButton } from '../../../ui/controls/IconButton';
import { LetterKeys } from '../../../widgets/input/LetterKeys';
import type { BoardEditorState } from './useBoardEditor';

interface SquareKeysProps {
  editor: BoardEditorState;
  direction: Direction;
  cell: Cell;
  onPressLetter(letter: string): void;
}

export function SquareKeys({ editor, direction, cell, onPressLetter }: SquareKeysProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();

  return (
    <ChipGroup layout="scroll">
      <Chip
        isTonal
        icon={direction === 'across' ? ArrowRight : ArrowDown}
        label={t(`editor.directions.${direction}`)}
        onPress={editor.turnDirection}
      />
      <Chip
        label={t('input.blank')}
        isChecked={isBlankCell(cell)}
        isDisabled={cell === '' || cell === UNKNOWN_BLANK}
        onPress={editor.toggleBlank}
      />
      <IconButton
        icon={Eraser}
        label={t('editor.erase')}
        isDisabled={cell === ''}
        onPress={editor.eraseSquare}
      />
      <IconButton
        icon={Undo}
        label={t('common.undo')}
        isDisabled={!editor.canUndo}
        onPress={editor.undoChange}
      />
      <LetterKeys language={language} onPress={onPressLetter} />
      <IconButton
        icon={ChevronLeft}
        label={t('editor.previousSquare')}
        onPress={() => editor.moveCursor(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('editor.nextSquare')}
        onPress={() => editor.moveCursor(1)}
      />
    </ChipGroup>
  );
}

interface BlankLetterKeysProps {
  grid: Grid;
  square: Square;
  onPress(letter: string): void;
}

/** The letters that form words if the blank on `square` takes them, or all letters if none does. */
export function BlankLetterKeys({ grid, square, onPress }: BlankLetterKeysProps): ReactNode {
  const dictionary = useDictionary();
  const { data: lexicon } = useLexicon(dictionary);
  const fittingLetters = lexicon ? findBlankLetters(grid, square, lexicon) : [];
  const letters =
    fittingLetters.length > 0 ? fittingLetters : LANGUAGES[dictionary.language].letters;

  return (
    <ChipGroup layout="scroll">
      {letters.map((letter) => (
        <Chip key={letter} label={letter} onPress={() => onPress(letter)} />
      ))}
    </ChipGroup>
  );
}
