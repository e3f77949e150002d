import { MAX_WORD_LENGTH, MIN_WORD_LENGTH } from '@word-finder/engine/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/controls/Chip';
import { ChipGroup } from '../../ui/controls/ChipGroup';

interface LengthPickerProps {
  selectedLengths: readonly number[];
  onPress(length: number): void;
}

function listRange(min: number, max: number): number[] {
  return Array.from({ length: max - min + 1 }, (_, offset) => min + offset);
}

/** A first press selects one length, a second extends it to a range, and a third starts again. */
export function selectLengthRange(
  selectedLengths: readonly number[],
  pressedLength: number,
): number[] {
  if (selectedLengths.length !== 1) {
    return [pressedLength];
  }
  const [selectedLength] = selectedLengths;
  return selectedLength === pressedLength
    ? []
    : listRange(Math.min(selectedLength, pressedLength), Math.max(selectedLength, pressedLength));
}

export function LengthPicker({ selectedLengths, onPress }: LengthPickerProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ChipGroup>
      {listRange(MIN_WORD_LENGTH, MAX_WORD_LENGTH).map((length) => (
        <Chip
          key={length}
          label={String(length)}
          accessibilityLabel={t('common.letters', { count: length })}
          isChecked={selectedLengths.includes(length)}
          onPress={() => onPress(length)}
        />
      ))}
    </ChipGroup>
  );
}
