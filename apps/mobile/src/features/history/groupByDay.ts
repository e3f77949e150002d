import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { i18n } from 'i18next';

import type { ListSection } from '../../ui/lists/CardList';
import { groupIntoSections } from '../../ui/lists/groupIntoSections';

function formatDay(time: number, { t, language }: i18n): string {
  const recentDayNames = [t('history.today'), t('history.yesterday')];
  return (
    recentDayNames[differenceInCalendarDays(Date.now(), time)] ??
    new Date(time).toLocaleDateString(language, { day: 'numeric', month: 'long', year: 'numeric' })
  );
}

export function groupByDay<Item extends { createdAt: number }>(
  items: readonly Item[],
  i18nInstance: i18n,
): ListSection<Item>[] {
  return groupIntoSections(
    items,
    ({ createdAt }) => startOfDay(createdAt).getTime(),
    (time) => formatDay(time, i18nInstance),
  );
}
