import { useQuery, type QueryClient, type UseQueryOptions } from '@tanstack/react-query';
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

function useSyncQueryOptions(): UseQueryOptions<Balance> {
  const services = useServices();
  const date = getLocalDate(useCurrentTime());

  return { queryKey: [QUERY_NAME, date], queryFn: () => syncBalance(services), retry: false };
}

/**
 * Sends pending refunds and purchases and refreshes the cached balance: at launch, on returning to
 * the foreground, on reconnecting, at local midnight, and periodically after a failure.
 */
export function useBalanceSync(): void {
  const { billing } = useServices();

  useEffect(() => billing.watchPurchases(), [billing]);

  useQuery({
    ...useSyncQueryOptions(),
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

/** Returns whether today's first sync since launch has succeeded or failed. */
export function useHasBalanceSyncSettled(): boolean {
  return useQuery({ ...useSyncQueryOptions(), enabled: false }).isFetched;
}

export function requestBalanceSync(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
}
