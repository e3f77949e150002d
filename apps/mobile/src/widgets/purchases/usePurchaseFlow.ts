import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ProductId } from '@word-finder/contract';
import { useTranslation } from 'react-i18next';

import type { PurchaseOutcome } from '../../services/billing';
import { requestBalanceSync } from '../../state/balanceSync';
import { useServices } from '../../state/services';
import { useShowToast } from '../../ui/overlays/ToastProvider';

export interface PurchaseProblem {
  status:
    Exclude<PurchaseOutcome['status'], 'purchased' | 'restored' | 'cancelled'> | 'unreachable';
  storeMessage?: string;
}

interface PurchaseFlow {
  isBusy: boolean;
  problem: PurchaseProblem | null;
  purchaseProduct(productId: ProductId): void;
  restorePurchases(): void;
}

function getProblem(outcome: PurchaseOutcome | undefined): PurchaseProblem | null {
  switch (outcome?.status) {
    case undefined:
    case 'purchased':
    case 'restored':
    case 'cancelled':
      return null;
    default:
      return outcome as PurchaseProblem;
  }
}

/** Runs one purchase or restore at a time. A success shows a toast and calls `onSuccess`. */
export function usePurchaseFlow(onSuccess?: () => void): PurchaseFlow {
  const { t } = useTranslation();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  const { data, isError, isPending, mutate } = useMutation({
    mutationFn: (runOperation: () => Promise<PurchaseOutcome>) => runOperation(),
    networkMode: 'always',
    onSuccess({ status }) {
      if (status === 'purchased' || status === 'restored') {
        showToast({ message: t(`paywall.outcomes.${status}`) });
        onSuccess?.();
      } else if (status === 'undelivered') {
        requestBalanceSync(queryClient);
      }
    },
  });

  function startOperation(runOperation: () => Promise<PurchaseOutcome>): void {
    if (!isPending) {
      mutate(runOperation);
    }
  }

  return {
    isBusy: isPending,
    problem: isError ? { status: 'unreachable' } : getProblem(data),
    purchaseProduct: (productId) => startOperation(() => billing.purchaseProduct(productId)),
    restorePurchases: () => startOperation(() => billing.restorePurchases()),
  };
}
