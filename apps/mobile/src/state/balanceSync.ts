import { useQuery, type QueryClient } from '@tanstack/react-query';
import type { Balance } from '@word-finder/contract';
import { useEffect } from 'react';

import { getLocalDate } from '../services/localDate';
import { sendPendingCancellations } from '../services/sendPendingCancellations';
import type { Services } from '../services/services';
import { useServices } from './services';
import { useCurrentTime } from './useCurrentTime';

const QUERY_NAME = 'balanceSync';
const RETRY_INTERVAL_MS = 30_000;

async function syncBalance(services: Services): Promise<Balance> {
  await sendPendingCancellations(services);
  const balance = await services.billing.getEntitlement();
  await services.billing.deliverUnfinishedPurchases();
  return balance;
}

/**
 * Sends pending refunds and purchases and refreshes the cached balance: at launch, on returning to
 * the foreground, on reconnecting, at local midnight, and periodically after a failure.
 */
export function useBalanceSync(): void {
  const services = useServices();
  const date = getLocalDate(useCurrentTime());

  useEffect(() => services.billing.watchPurchases(), [services]);

  useQuery({
    queryKey: [QUERY_NAME, date],
    queryFn: () => syncBalance(services),
    retry: false,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

export function requestBalanceSync(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
}
