import { useLayoutEffect, type ReactNode } from 'react';

import { useAppNavigation } from './useAppNavigation';

/** Renders `children` at the end of the navigation header while it is mounted. */
export function HeaderItem({ children }: { children: ReactNode }): ReactNode {
  const navigation = useAppNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => children });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, children]);

  return null;
}
