import { Fragment } from 'react';

import type { SheetPresentation } from '../services/services';

export const formSheetPresentation: SheetPresentation = {
  options: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetGrabberVisible: true,
    sheetCornerRadius: 28,
  },
  Frame: Fragment,
};
