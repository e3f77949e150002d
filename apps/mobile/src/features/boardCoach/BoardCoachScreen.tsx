import type { ReactNode } from 'react';

export function BoardCoachScreen(): ReactNode {
  return null;
}
