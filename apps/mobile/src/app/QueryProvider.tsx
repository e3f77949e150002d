import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../state/services';

/** react-query restarts this timer while an unobserved mutation is pending, so 0 would busy-loop. */
const MUTATION_GC_TIME_MS = 250;

function createQueryClient(): QueryClient {
  // The database is the cache of anything durable, so an unobserved result is dropped at once.
  return new QueryClient({
    defaultOptions: { queries: { gcTime: 0 }, mutations: { gcTime: MUTATION_GC_TIME_MS } },
  });
}

/** Provides react-query, connected to the device's network and foreground states. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { device } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => device.subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [device],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
