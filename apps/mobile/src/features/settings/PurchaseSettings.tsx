import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCredits } from '../../state/entitlement';
import { useServices } from '../../state/services';
import { LinkRow } from '../../ui/lists/labeledRows';
import { RowSection } from '../../ui/lists/RowSection';
import { describeCredits } from '../../widgets/CreditsBadge';
import { PurchaseNotice } from '../../widgets/purchases/PurchaseNotice';
import { usePurchaseFlow } from '../../widgets/purchases/usePurchaseFlow';

export function PurchaseSettings(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const navigation = useAppNavigation();
  const credits = useCredits();
  const { isBusy, problem, restorePurchases } = usePurchaseFlow();

  return (
    <>
      <RowSection title={t('settings.purchases')}>
        {credits.isSubscriber ? (
          <LinkRow
            title={t('paywall.manage')}
            subtitle={t('paywall.subscribedTitle')}
            onPress={() => void billing.openSubscriptionManagement()}
          />
        ) : (
          <LinkRow
            title={t('settings.upgrade')}
            subtitle={describeCredits(credits, t)}
            onPress={() => navigation.navigate('paywall')}
          />
        )}
        <LinkRow
          title={t('paywall.restore')}
          subtitle={isBusy ? t('paywall.waiting') : undefined}
          onPress={restorePurchases}
        />
      </RowSection>
      <PurchaseNotice problem={problem} />
    </>
  );
}
