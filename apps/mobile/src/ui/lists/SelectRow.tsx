import { useState, type ReactNode } from 'react';

import { OptionSheet, type Option } from '../overlays/OptionSheet';
import { LinkRow } from './labeledRows';

interface SelectRowProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows the selected option and opens a sheet with the others. */
export function SelectRow<Value extends string>(props: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);

  return (
    <>
      <LinkRow
        title={props.title}
        subtitle={selectedOption?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
