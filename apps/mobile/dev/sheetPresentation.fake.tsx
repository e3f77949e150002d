import type { ReactNode } from 'react';

import { useAppNavigation } from '../src/navigation/useAppNavigation';
import type { SheetPresentation } from '../src/services/services';
import { SheetFrame } from '../src/ui/overlays/SheetFrame';

function DrawnSheetFrame({ children }: { children: ReactNode }): ReactNode {
  return <SheetFrame onClose={useAppNavigation().goBack}>{children}</SheetFrame>;
}

/** Draws the sheet that a phone presents natively. */
export const drawnSheetPresentation: SheetPresentation = {
  options: { presentation: 'transparentModal', contentStyle: { backgroundColor: 'transparent' } },
  Frame: DrawnSheetFrame,
};
