import type { ReactNode } from 'react';

export function DailyFiveScreen(): ReactNode {
  return null;
}
