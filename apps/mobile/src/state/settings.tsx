import { createContext, useCallback, useMemo, type ReactNode } from 'react';
import { map } from 'rxjs';

import { observeSettings, saveSettings, type Settings } from '../database/settings';
import { getDeviceDictionary } from '../services/dictionaries';
import { useServices } from './services';
import { useDatabaseWrite } from './useDatabaseWrite';
import { useObservable } from './useObservable';
import { useRequiredContext } from './useRequiredContext';

const SettingsContext = createContext<Settings | null>(null);

function getDefaultSettings(languageTags: readonly string[]): Settings {
  return {
    dictionaryId: getDeviceDictionary(languageTags).id,
    ruleSetId: 'classic',
    appLanguage: 'system',
    theme: 'system',
    hasHighContrastClues: false,
    showsOffensiveWords: false,
    sendsCrashReports: false,
    adConsent: 'unknown',
    dailyRanking: 'coverage',
    isDailyHardMode: false,
    playRanking: 'score',
    showsOnlyDailyHints: false,
    showsOnlyHoneycombHints: false,
    showsOnlyPlayHints: false,
  };
}

/** Renders `children` only after the settings are read, so that no default appears briefly. */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const { database, device } = useServices();
  const settings = useObservable(
    useMemo(() => {
      const defaults = getDefaultSettings(device.getLanguageTags());
      return observeSettings(database).pipe(map((stored) => ({ ...defaults, ...stored })));
    }, [database, device]),
  );

  return settings && <SettingsContext value={settings}>{children}</SettingsContext>;
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}

export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const runWrite = useDatabaseWrite();
  return useCallback(
    (changes) => runWrite((database) => saveSettings(database, changes)),
    [runWrite],
  );
}
