import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { AdStatus } from '../services/ads';
import { SUPPORT_EMAIL } from '../services/links';
import { useShowToast } from '../ui/overlays/ToastProvider';
import { useHasBalanceSyncSettled } from './balanceSync';
import { useIsSubscriber } from './entitlement';
import { useServices } from './services';
import { useSettings } from './settings';

/** Starts the ad SDK once the device is online. For a subscriber it returns `undefined` instead. */
export function useAdStatus(): AdStatus | undefined {
  const { ads } = useServices();
  const isSubscriber = useIsSubscriber();
  // After a reinstall or an expired cache, only the sync shows that the player is a subscriber.
  const hasSyncSettled = useHasBalanceSyncSettled();
  const hasConsent = useSettings().adConsent === 'granted';
  const { data } = useQuery({
    queryKey: ['adStatus', hasConsent],
    queryFn: () => ads.startAds({ hasConsent }),
    enabled: hasSyncSettled && !isSubscriber,
    staleTime: Infinity,
  });

  return isSubscriber ? undefined : data;
}

/** Returns a function that opens an email to support, or shows the address if no mail app exists. */
export function useReportAd(): () => void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return () => {
    const query = `subject=${encodeURIComponent(t('ads.report'))}&body=${encodeURIComponent(t('ads.reportBody'))}`;
    Linking.openURL(`mailto:${SUPPORT_EMAIL}?${query}`).catch(() =>
      showToast({ message: t('ads.reportAddress', { address: SUPPORT_EMAIL }) }),
    );
  };
}
