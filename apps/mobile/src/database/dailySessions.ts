import type { GuessRow } from '@word-finder/engine/daily';

import { defineTable } from './defineTable';

export interface DailySession {
  id: string;
  /** The local date as `yyyy-MM-dd`. */
  date: string;
  rows: GuessRow[];
  dictionaryId: string;
}

export const dailySessionsTable = defineTable<DailySession>('dailySessions', {
  date: { type: 'string' },
  rows: { type: 'json' },
  dictionaryId: { type: 'string' },
});
