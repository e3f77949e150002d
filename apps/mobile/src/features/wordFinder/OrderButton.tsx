import type { WordOrder } from '@word-finder/engine/search';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../ui/controls/TextButton';
import { OptionSheet } from '../../ui/overlays/OptionSheet';

const ORDERS: WordOrder[] = ['score', 'length', 'alphabet', 'commonness'];

export function OrderButton({
  order,
  onChange,
}: {
  order: WordOrder;
  onChange(order: WordOrder): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`wordFinder.orders.${order}`);

  return (
    <>
      <TextButton
        isSmall
        color="textMuted"
        label={label}
        accessibilityLabel={`${t('wordFinder.sortBy')}: ${label}`}
        trailingIcon={ArrowDownUp}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('wordFinder.sortBy')}
          options={ORDERS.map((value) => ({ value, title: t(`wordFinder.orders.${value}`) }))}
          value={order}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
