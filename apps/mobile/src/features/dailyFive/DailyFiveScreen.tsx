import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getDailyRows } from '../../database/dailySessions';
import { getLocalDate } from '../../services/localDate';
import { useDictionary } from '../../state/dictionaries';
import { useServices } from '../../state/services';
import { useCurrentTime } from '../../state/useCurrentTime';
import { Screen } from '../../ui/layout/Screen';
import { DailySession } from './DailySession';

/** Loads today's session in the active language. A new date or language starts another. */
export function DailyFiveScreen(): ReactNode {
  const { database } = useServices();
  const { language } = useDictionary();
  const date = getLocalDate(useCurrentTime());
  const { data: savedRows } = useQuery({
    queryKey: ['dailyRows', language, date],
    queryFn: () => getDailyRows(database, language, date),
    networkMode: 'always',
    staleTime: Infinity,
    throwOnError: true,
  });

  return (
    <Screen>
      {savedRows && <DailySession key={language + date} date={date} initialRows={savedRows} />}
    </Screen>
  );
}
