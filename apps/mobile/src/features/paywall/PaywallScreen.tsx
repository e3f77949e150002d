import { useQuery } from '@tanstack/react-query';
import type { ProductId } from '@word-finder/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderItem } from '../../navigation/HeaderItem';
import type { ScreenProps } from '../../navigation/routes';
import { useIsSubscriber } from '../../state/entitlement';
import { useServices } from '../../state/services';
import { Button } from '../../ui/controls/Button';
import { TextButton } from '../../ui/controls/TextButton';
import { StateView } from '../../ui/feedback/StateView';
import { Screen } from '../../ui/layout/Screen';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { SkeletonRows } from '../../ui/lists/SkeletonRows';
import { Text } from '../../ui/Text';
import { PurchaseNotice } from '../../widgets/purchases/PurchaseNotice';
import { usePurchaseFlow } from '../../widgets/purchases/usePurchaseFlow';
import { BenefitsCard } from './BenefitsCard';
import { LegalLinks } from './LegalLinks';
import { describeOffer } from './offerText';
import { ProductPicker } from './ProductPicker';

export function PaywallScreen({ navigation }: ScreenProps<'paywall'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isSubscriber = useIsSubscriber();
  const [preferredId, setPreferredId] = useState<ProductId>('ultra_yearly');
  const {
    data: products = [],
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  });
  const { isBusy, problem, purchaseProduct, restorePurchases } = usePurchaseFlow(
    () => navigation.isFocused() && navigation.goBack(),
  );
  const product = products.find(({ id }) => id === preferredId) ?? products.at(0);
  const offer = product && !isSubscriber ? describeOffer(product, t) : null;

  function renderBody(): ReactNode {
    if (isSubscriber) {
      return (
        <StateView
          icon={BadgeCheck}
          title={t('paywall.subscribedTitle')}
          message={t('paywall.subscribedMessage')}
        >
          <Button
            variant="tonal"
            label={t('paywall.manage')}
            onPress={() => void billing.openSubscriptionManagement()}
          />
        </StateView>
      );
    }
    if (product !== undefined) {
      return (
        <ProductPicker products={products} selectedId={product.id} onSelect={setPreferredId} />
      );
    }
    if (isFetching) {
      return <SkeletonRows label={t('paywall.loading')} rowCount={3} />;
    }
    return (
      <StateView
        icon={Store}
        title={t('paywall.unavailable')}
        message={t('common.checkConnection')}
      >
        <Button variant="tonal" label={t('common.tryAgain')} onPress={() => void refetch()} />
      </StateView>
    );
  }

  const footer = (
    <>
      {!isSubscriber && <PurchaseNotice problem={problem} />}
      {product && offer && (
        <>
          <Button
            label={isBusy ? t('paywall.waiting') : offer.action}
            isBusy={isBusy}
            onPress={() => purchaseProduct(product.id)}
          />
          <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
            {offer.terms}
          </Text>
        </>
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <HeaderItem>
        <TextButton label={t('paywall.restore')} isDisabled={isBusy} onPress={restorePurchases} />
      </HeaderItem>
      <ScrollArea>
        <BenefitsCard />
        {renderBody()}
        <LegalLinks />
      </ScrollArea>
    </Screen>
  );
}
