import type { Database } from '@nozbe/watermelondb';
import type { LanguageCode, RuleSetId } from '@word-finder/engine/rules';
import { map, type Observable } from 'rxjs';

import { defineTable, writeBatch } from './defineTable';

export interface Settings {
  dictionaryId: string;
  ruleSetId: RuleSetId;
  appLanguage: LanguageCode | 'system';
  theme: 'system' | 'light' | 'dark';
  hasHighContrastClues: boolean;
  showsOffensiveWords: boolean;
  sendsCrashReports: boolean;
  adConsent: 'unknown' | 'granted' | 'denied';
  dailyRanking: 'coverage' | 'entropy';
  isDailyHardMode: boolean;
  playRanking: 'score' | 'equity';
  showsOnlyDailyHints: boolean;
  showsOnlyHoneycombHints: boolean;
  showsOnlyPlayHints: boolean;
}

/** One row for each setting that the player has changed, so a new setting needs no migration. */
export const settingsTable = defineTable<{ id: string; value: unknown }>('settings', {
  value: { type: 'json' },
});

export function observeSettings(database: Database): Observable<Partial<Settings>> {
  return settingsTable
    .observeRows(database)
    .pipe(map((rows) => Object.fromEntries(rows.map(({ id, value }) => [id, value]))));
}

export function saveSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return writeBatch(database, () =>
    Object.entries(changes).map(([id, value]) => settingsTable.prepareSave({ id, value })),
  );
}
