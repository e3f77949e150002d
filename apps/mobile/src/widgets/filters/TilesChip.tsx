import { formatRack, parseRack, type RackFormat } from '@word-finder/engine/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuleSet } from '../../state/dictionaries';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { RackField } from '../input/RackField';

interface TilesChipProps {
  kind: 'rack' | 'boardLetters';
  text: string;
  format: RackFormat;
  isHiddenWhenEmpty?: boolean;
  onChangeText(text: string): void;
}

/** A chip that edits a set of tiles in a sheet. */
export function TilesChip({
  kind,
  text,
  format,
  isHiddenWhenEmpty = false,
  onChangeText,
}: TilesChipProps): ReactNode {
  const { t } = useTranslation();
  const ruleSet = useRuleSet(format.language);
  const [isEditing, setIsEditing] = useState(false);
  const letters = formatRack(parseRack(text, format).tiles, format);
  const name = t(`filters.types.${kind}.name`);

  return (
    <>
      {letters === '' && !isHiddenWhenEmpty && (
        <Chip label={name} trailingIcon={ChevronDown} onPress={() => setIsEditing(true)} />
      )}
      {letters !== '' && (
        <Chip
          isTonal
          label={t(`filters.labels.${kind}`, { letters })}
          onPress={() => setIsEditing(true)}
          onRemove={() => onChangeText('')}
        />
      )}
      {isEditing && (
        <Sheet title={name} onClose={() => setIsEditing(false)}>
          <Text color="textMuted">{t(`filters.types.${kind}.hint`)}</Text>
          <RackField
            label={name}
            placeholder={t('input.lettersPlaceholder')}
            text={text}
            format={format}
            ruleSet={ruleSet}
            isInSheet
            autoFocus
            onChangeText={onChangeText}
          />
          <Button label={t('common.done')} onPress={() => setIsEditing(false)} />
        </Sheet>
      )}
    </>
  );
}
