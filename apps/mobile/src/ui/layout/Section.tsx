import type { ReactNode } from 'react';

import { Text } from '../Text';
import { Column } from './Stack';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="overline" color="textMuted" role="heading">
      {children}
    </Text>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      {children}
    </Column>
  );
}
