import { useEffect, type ReactNode } from 'react';

import { useBalanceSync } from '../state/balanceSync';
import { useServices } from '../state/services';
import { useSettings } from '../state/settings';

/** The work that runs for as long as the app does. It renders nothing. */
export function BackgroundTasks(): ReactNode {
  const { crashReporter } = useServices();
  const { sendsCrashReports } = useSettings();

  useEffect(() => crashReporter.setEnabled(sendsCrashReports), [crashReporter, sendsCrashReports]);
  useBalanceSync();

  return null;
}
