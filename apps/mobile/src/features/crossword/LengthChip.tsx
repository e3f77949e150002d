import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/controls/Chip';
import { Sheet } from '../../ui/overlays/Sheet';
import { LengthPicker } from '../../widgets/filters/LengthPicker';

interface LengthChipProps {
  length: number | undefined;
  onChange(length: number | undefined): void;
}

export function LengthChip({ length, onChange }: LengthChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectLength(pressedLength: number): void {
    onChange(pressedLength === length ? undefined : pressedLength);
    setIsOpen(false);
  }

  return (
    <>
      {length === undefined ? (
        <Chip
          label={t('crossword.anyLength')}
          trailingIcon={ChevronDown}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Chip
          isTonal
          label={t('common.letters', { count: length })}
          onPress={() => setIsOpen(true)}
          onRemove={() => onChange(undefined)}
        />
      )}
      {isOpen && (
        <Sheet title={t('filters.types.length.name')} onClose={() => setIsOpen(false)}>
          <LengthPicker
            selectedLengths={length === undefined ? [] : [length]}
            onPress={selectLength}
          />
        </Sheet>
      )}
    </>
  );
}
