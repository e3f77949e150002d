import type { ReactNode } from 'react';

import { getControl, subscribeToControls } from './controls';
import { PhoneInsets } from './PhoneInsets';
import { simulateTextScale } from './simulateTextScale';

const initialTextScale = getControl('textScale');

if (initialTextScale !== '1') {
  simulateTextScale(Number(initialTextScale));
}

subscribeToControls(() => {
  if (getControl('textScale') !== initialTextScale) {
    location.reload();
  }
});

/** Surrounds the app with the properties of a phone that a browser lacks. */
export function PreviewShell({ children }: { children: ReactNode }): ReactNode {
  const hasInsets = new URLSearchParams(location.search).has('insets');
  return hasInsets ? <PhoneInsets>{children}</PhoneInsets> : children;
}
