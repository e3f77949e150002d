import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '../database/createDatabase';
import { useShowToast } from '../ui/overlays/ToastProvider';
import { useServices } from './services';

type RunWrite = (write: (database: Database) => Promise<unknown>) => Promise<boolean>;

/** Returns a function that runs a write, tells the player if it fails, and resolves to its success. */
export function useDatabaseWrite(): RunWrite {
  const { t } = useTranslation();
  const { database, crashReporter } = useServices();
  const showToast = useShowToast();

  return useCallback(
    async (write) => {
      try {
        await write(database);
        return true;
      } catch (error) {
        crashReporter.reportError(error);
        showToast({ message: t('common.saveFailed') });
        return false;
      }
    },
    [database, crashReporter, showToast, t],
  );
}
