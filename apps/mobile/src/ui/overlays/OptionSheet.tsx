import type { ReactNode } from 'react';

import { OptionRow } from '../lists/labeledRows';
import { RowGroup } from '../lists/RowGroup';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** A sheet that closes when one option is chosen. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <OptionRow
            key={optionValue}
            {...rowProps}
            isSelected={optionValue === value}
            onPress={() => selectValue(optionValue)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
