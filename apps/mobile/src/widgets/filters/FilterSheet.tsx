import type { WordFilter } from '@word-finder/engine/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/controls/Button';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { ALTERNATIVE_SEPARATOR } from './describeFilter';
import { FilterOptions } from './FilterOptions';
import { FilterTextField } from './FilterTextField';
import { LengthPicker, selectLengthRange } from './LengthPicker';

interface FilterSheetProps {
  filter: WordFilter;
  onChange(filter: WordFilter): void;
  onClose(): void;
}

function FilterValue({ filter, onChange, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const fieldProps = { label: t(`filters.types.${filter.type}.name`), onSubmit: onClose };

  if ('lengths' in filter) {
    return (
      <LengthPicker
        selectedLengths={filter.lengths}
        onPress={(length) =>
          onChange({ ...filter, lengths: selectLengthRange(filter.lengths, length) })
        }
      />
    );
  }
  if ('pattern' in filter) {
    return (
      <FilterTextField
        {...fieldProps}
        syntax="pattern"
        initialText={filter.pattern}
        onChange={([pattern]) => onChange({ ...filter, pattern })}
      />
    );
  }
  if ('letters' in filter) {
    return (
      <FilterTextField
        {...fieldProps}
        syntax="letters"
        initialText={filter.letters}
        onChange={([letters]) => onChange({ ...filter, letters })}
      />
    );
  }
  if ('alternatives' in filter) {
    return (
      <FilterTextField
        {...fieldProps}
        syntax="alternatives"
        initialText={filter.alternatives.join(ALTERNATIVE_SEPARATOR)}
        onChange={(values) => onChange({ ...filter, alternatives: values.filter(Boolean) })}
      />
    );
  }
  return null;
}

export function FilterSheet(props: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { filter, onChange, onClose } = props;

  return (
    <Sheet title={t(`filters.types.${filter.type}.name`)} onClose={onClose}>
      <Text color="textMuted">{t(`filters.types.${filter.type}.hint`)}</Text>
      <FilterValue {...props} />
      <FilterOptions filter={filter} onChange={onChange} />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
