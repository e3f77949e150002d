import type { ComponentProps, ReactNode } from 'react';

import { Screen } from '../layout/Screen';
import { ScrollArea } from '../layout/ScrollArea';
import { StateView } from './StateView';

/** A `StateView` that is a whole screen, with its actions in thumb reach. */
export function StateScreen({
  footer,
  ...viewProps
}: ComponentProps<typeof StateView> & { footer: ReactNode }): ReactNode {
  return (
    <Screen footer={footer}>
      <ScrollArea>
        <StateView {...viewProps} />
      </ScrollArea>
    </Screen>
  );
}
