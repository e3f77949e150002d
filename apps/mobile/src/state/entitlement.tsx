import { createContext, useMemo, type ReactNode } from 'react';

import { observeBalance, type CachedBalance } from '../database/balance';
import { getLocalDate } from '../services/localDate';
import { useServices } from './services';
import { useCurrentTime } from './useCurrentTime';
import { useObservable } from './useObservable';
import { useRequiredContext } from './useRequiredContext';

export interface Credits {
  isSubscriber: boolean;
  hasFreeScan: boolean;
  packCredits: number;
  canScan: boolean;
}

const SUBSCRIPTION_CACHE_DURATION_MS = 7 * 24 * 60 * 60 * 1000;

const CreditsContext = createContext<Credits | null>(null);

export function getCredits({ entitlement, allowance }: CachedBalance, time: number): Credits {
  const isSubscriber =
    entitlement?.subscriptionActive === true &&
    time - entitlement.lastSyncedAt <= SUBSCRIPTION_CACHE_DURATION_MS;
  const hasFreeScan = !(allowance?.freeUsed && allowance.date === getLocalDate(time));
  const packCredits = entitlement?.packCredits ?? 0;
  return {
    isSubscriber,
    hasFreeScan,
    packCredits,
    canScan: isSubscriber || hasFreeScan || packCredits > 0,
  };
}

/** Renders `children` only after the cache is read, so that a subscriber never sees a locked state. */
export function CreditsProvider({ children }: { children: ReactNode }): ReactNode {
  const { database } = useServices();
  const time = useCurrentTime();
  const balance = useObservable(useMemo(() => observeBalance(database), [database]));
  const credits = useMemo(() => balance && getCredits(balance, time), [balance, time]);

  return credits && <CreditsContext value={credits}>{children}</CreditsContext>;
}

export function useCredits(): Credits {
  return useRequiredContext(CreditsContext, 'CreditsProvider');
}

export function useIsSubscriber(): boolean {
  return useCredits().isSubscriber;
}
