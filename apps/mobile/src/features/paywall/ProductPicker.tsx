import { isPackProductId, PACK_CREDIT_COUNTS, type ProductId } from '@word-finder/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '../../services/storeClient';
import { InputFrame } from '../../ui/controls/InputFrame';
import { Touchable } from '../../ui/controls/Touchable';
import { Badge } from '../../ui/feedback/Badge';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/layout/Section';
import { Column, Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';

interface ProductPickerProps {
  products: Product[];
  selectedId: ProductId;
  onSelect(id: ProductId): void;
}

interface OptionCardProps {
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

const MONTHS_PER_YEAR = 12;
const CARD_PADDING = { paddingHorizontal: 14, paddingVertical: SPACING.md };

function OptionCard({ isSelected, onPress, children }: OptionCardProps): ReactNode {
  return (
    <InputFrame isFocused={isSelected}>
      <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={CARD_PADDING}>
        {children}
      </Touchable>
    </InputFrame>
  );
}

function PlanLabel({ plan, monthlyPrice }: { plan: Product; monthlyPrice?: number }): ReactNode {
  const { t, i18n } = useTranslation();
  const isYearly = plan.id === 'ultra_yearly';
  const pricePerMonth = plan.price / MONTHS_PER_YEAR;
  const savedPercent =
    isYearly && monthlyPrice ? Math.floor(100 * (1 - pricePerMonth / monthlyPrice)) : 0;

  return (
    <Column fills>
      <Row gap="sm" wraps>
        <Text variant="bodyStrong">
          {isYearly ? t('paywall.plans.ultra_yearly.name') : t('paywall.plans.ultra_monthly.name')}
        </Text>
        {savedPercent > 0 && <Badge label={t('paywall.saving', { percent: savedPercent })} />}
      </Row>
      <Text variant="caption" color="textMuted">
        {isYearly
          ? t('paywall.perMonth', {
              price: pricePerMonth.toLocaleString(i18n.language, {
                style: 'currency',
                currency: plan.currency,
              }),
            })
          : t('paywall.cancelAnyTime')}
      </Text>
    </Column>
  );
}

export function ProductPicker({ products, selectedId, onSelect }: ProductPickerProps): ReactNode {
  const { t } = useTranslation();
  const productsByPrice = [...products].sort((first, second) => first.price - second.price);
  const plans = productsByPrice.filter(({ id }) => !isPackProductId(id)).reverse();
  const packs = productsByPrice.flatMap((product) =>
    isPackProductId(product.id) ? [{ ...product, count: PACK_CREDIT_COUNTS[product.id] }] : [],
  );
  const monthlyPrice = plans.find(({ id }) => id === 'ultra_monthly')?.price;

  return (
    <>
      <Column gap="sm">
        {plans.map((plan) => (
          <OptionCard
            key={plan.id}
            isSelected={plan.id === selectedId}
            onPress={() => onSelect(plan.id)}
          >
            <Row gap="md">
              {plan.id === selectedId ? (
                <Icon icon={CircleCheck} color="primary" />
              ) : (
                <Icon icon={Circle} color="textMuted" />
              )}
              <PlanLabel plan={plan} monthlyPrice={monthlyPrice} />
              <Text variant="word">{plan.displayPrice}</Text>
            </Row>
          </OptionCard>
        ))}
      </Column>
      {packs.length > 0 && (
        <Section title={t('paywall.packs')}>
          <Row gap="sm">
            {packs.map(({ id, count, displayPrice }) => (
              <Column key={id} fills>
                <OptionCard isSelected={id === selectedId} onPress={() => onSelect(id)}>
                  <Row justify="space-between" gap="xs" wraps>
                    <Text variant="bodyStrong">{t('credits.scans', { count })}</Text>
                    <Text color="textMuted">{displayPrice}</Text>
                  </Row>
                </OptionCard>
              </Column>
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
