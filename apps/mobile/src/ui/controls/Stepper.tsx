import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowLabel } from '../lists/labeledRows';
import { ListRow } from '../lists/ListRow';
import { Text } from '../Text';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  minValue: number;
  maxValue: number;
  onChange(value: number): void;
}

/** A row of a `RowGroup` that changes an integer by one. */
export function Stepper({ label, value, minValue, maxValue, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ListRow>
      <RowLabel title={label} />
      <IconButton
        icon={Minus}
        label={t('common.decrease', { item: label })}
        isDisabled={value <= minValue}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" aria-live="polite">
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.increase', { item: label })}
        isDisabled={value >= maxValue}
        onPress={() => onChange(value + 1)}
      />
    </ListRow>
  );
}
