import { MAX_WORD_LENGTH } from '@word-finder/engine/rules';
import type { WordFilter, WordShape } from '@word-finder/engine/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '../../ui/controls/Stepper';
import { OptionRow, SwitchRow } from '../../ui/lists/labeledRows';
import { RowGroup } from '../../ui/lists/RowGroup';
import type { FilterOfType, FilterType } from './filterDefaults';

interface OptionsProps<Type extends FilterType> {
  filter: FilterOfType<Type>;
  onChange(filter: WordFilter): void;
}

const SHAPES: WordShape[] = [
  'doubleLetter',
  'startsWithDoubleLetter',
  'endsWithDoubleLetter',
  'repeatedLetter',
  'sameFirstAndLastLetter',
  'palindrome',
];

function PositionRows({ filter, onChange }: OptionsProps<'letterAt'>): ReactNode {
  const { t } = useTranslation();
  const isFromEnd = filter.index < 0;
  const position = isFromEnd ? -filter.index : filter.index + 1;

  function setPosition(newPosition: number, countsFromEnd: boolean): void {
    onChange({ ...filter, index: countsFromEnd ? -newPosition : newPosition - 1 });
  }

  return (
    <>
      <Stepper
        label={t('filters.position')}
        value={position}
        minValue={1}
        maxValue={MAX_WORD_LENGTH}
        onChange={(value) => setPosition(value, isFromEnd)}
      />
      <SwitchRow
        title={t('filters.countFromEnd')}
        isOn={isFromEnd}
        onChange={(isOn) => setPosition(position, isOn)}
      />
    </>
  );
}

function CountRows({ filter, onChange }: OptionsProps<'letterCount'>): ReactNode {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <Stepper
        label={t('filters.minCount')}
        value={filter.minCount}
        minValue={0}
        maxValue={filter.maxCount}
        onChange={(minCount) => onChange({ ...filter, minCount })}
      />
      <Stepper
        label={t('filters.maxCount')}
        value={filter.maxCount}
        minValue={filter.minCount}
        maxValue={MAX_WORD_LENGTH}
        onChange={(maxCount) => onChange({ ...filter, maxCount })}
      />
    </RowGroup>
  );
}

function ShapeRows({ filter, onChange }: OptionsProps<'shape'>): ReactNode {
  const { t } = useTranslation();

  return SHAPES.map((shape) => (
    <OptionRow
      key={shape}
      title={t(`filters.labels.${shape}`)}
      isSelected={shape === filter.shape}
      onPress={() => onChange({ ...filter, shape })}
    />
  ));
}

/** The controls of a filter besides its letters or lengths. */
export function FilterOptions({ filter, onChange }: OptionsProps<FilterType>): ReactNode {
  const { t } = useTranslation();

  switch (filter.type) {
    case 'letterCount':
      return <CountRows filter={filter} onChange={onChange} />;
    case 'startsWith':
    case 'endsWith':
    case 'substring':
    case 'letterAt':
    case 'shape':
      return (
        <RowGroup>
          {filter.type === 'letterAt' && <PositionRows filter={filter} onChange={onChange} />}
          {filter.type === 'shape' && <ShapeRows filter={filter} onChange={onChange} />}
          <SwitchRow
            title={t('filters.negate')}
            isOn={filter.isNegated ?? false}
            onChange={(isNegated) => onChange({ ...filter, isNegated })}
          />
        </RowGroup>
      );
    default:
      return null;
  }
}
