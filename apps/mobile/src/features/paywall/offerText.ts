import { isPackProductId, PACK_CREDIT_COUNTS } from '@word-finder/contract';
import type { TFunction } from 'i18next';

import type { Product } from '../../services/storeClient';

/** Returns the label of the purchase button for `product`, and the terms that stand below it. */
export function describeOffer(
  { id, displayPrice: price }: Product,
  t: TFunction,
): { action: string; terms: string } {
  if (isPackProductId(id)) {
    return {
      action: t('paywall.buyPack', {
        scans: t('credits.scans', { count: PACK_CREDIT_COUNTS[id] }),
        price,
      }),
      terms: t('paywall.packTerms'),
    };
  }
  return {
    action: t(`paywall.plans.${id}.action`, { price }),
    terms: t(`paywall.plans.${id}.terms`),
  };
}
