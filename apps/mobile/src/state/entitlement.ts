import { useMemo } from 'react';

import { entitlementsTable } from '../database/entitlements';
import { useServices } from './services';
import { useObservable } from './useObservable';

export function useIsSubscriber(): boolean {
  const { database } = useServices();
  const rows = useObservable(useMemo(() => entitlementsTable.observeRows(database), [database]));
  return rows?.[0]?.subscriptionActive ?? false;
}
