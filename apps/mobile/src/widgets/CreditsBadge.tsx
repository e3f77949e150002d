import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCredits, type Credits } from '../state/entitlement';
import { Badge } from '../ui/feedback/Badge';

export function describeCredits(
  { isSubscriber, hasFreeScan, packCredits }: Credits,
  t: TFunction,
): string {
  if (isSubscriber) {
    return t('credits.unlimited');
  }
  if (packCredits > 0) {
    return hasFreeScan
      ? t('credits.freeAndPack', { packCredits })
      : t('credits.scans', { count: packCredits });
  }
  return hasFreeScan ? t('credits.free') : t('credits.used');
}

export function CreditsBadge(): ReactNode {
  const { t } = useTranslation();
  return <Badge variant="status" label={describeCredits(useCredits(), t)} />;
}
