import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Observable } from 'rxjs';

/**
 * Returns the latest emitted value, or `undefined` before the first. `observable` must be
 * memoized. Its error reaches the error boundary.
 *
 * An emitted value that equals the previous one keeps that identity, also across subscriptions.
 */
export function useObservable<Value>(observable: Observable<Value>): Value | undefined {
  const [state, setState] = useState<{ value?: Value; error?: unknown }>({});

  useEffect(() => {
    const subscription = observable.subscribe({
      next: (value) => setState((previous) => ({ value: replaceEqualDeep(previous.value, value) })),
      error: (error: unknown) => setState({ error }),
    });
    return () => subscription.unsubscribe();
  }, [observable]);

  if ('error' in state) {
    throw state.error;
  }
  return state.value;
}
