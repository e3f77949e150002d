import { Q, type Database } from '@nozbe/watermelondb';
import type { GuessRow } from '@word-finder/engine/daily';
import type { LanguageCode } from '@word-finder/engine/rules';

import { defineTable, writeBatch } from './defineTable';

interface DailySession {
  /** Each language has its own puzzle, and therefore one session. */
  id: LanguageCode;
  /** The local date as `yyyy-MM-dd`. */
  date: string;
  rows: readonly GuessRow[];
  dictionaryId: string;
}

export const dailySessionsTable = defineTable<DailySession>('dailySessions', {
  date: { type: 'string' },
  rows: { type: 'json' },
  dictionaryId: { type: 'string' },
});

/** Resolves to no rows if the session of `language` is from another date. */
export async function getDailyRows(
  database: Database,
  language: LanguageCode,
  date: string,
): Promise<readonly GuessRow[]> {
  const [session] = await dailySessionsTable.getRows(
    database,
    Q.where('id', language),
    Q.where('date', date),
  );
  return session?.rows ?? [];
}

export function saveDailySession(database: Database, session: DailySession): Promise<void> {
  return writeBatch(database, () => [dailySessionsTable.prepareSave(session)]);
}
