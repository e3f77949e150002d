import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { replaceCoachPlays } from '../../database/coachPlays';
import { observeGame } from '../../database/games';
import { HeaderItem } from '../../navigation/HeaderItem';
import type { ScreenProps } from '../../navigation/routes';
import { useFocusedObservable } from '../../navigation/useFocusedObservable';
import { useServices } from '../../state/services';
import { useSettings } from '../../state/settings';
import { useDatabaseWrite } from '../../state/useDatabaseWrite';
import { useSearch } from '../../state/useSearch';
import { Chip } from '../../ui/controls/Chip';
import { Screen } from '../../ui/layout/Screen';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { SkeletonRows } from '../../ui/lists/SkeletonRows';
import { DictionaryError } from '../../widgets/DictionaryError';
import { AnalysisView } from './plays/AnalysisView';
import { analyzeGame } from './plays/analyzeGame';

export function PlaysScreen({
  route: {
    params: { gameId },
  },
  navigation,
}: ScreenProps<'plays'>): ReactNode {
  const { t } = useTranslation();
  const { database } = useServices();
  const { playRanking: ranking } = useSettings();
  const runWrite = useDatabaseWrite();
  const game = useFocusedObservable(
    useMemo(() => observeGame(database, gameId), [database, gameId]),
  );
  const search = useSearch(
    useMemo(() => (game ? { game, ranking } : null), [game, ranking]),
    analyzeGame,
  );
  const analysis = search.status === 'ready' ? search.result : null;

  useEffect(() => {
    if (analysis !== null) {
      void runWrite(() => replaceCoachPlays(database, analysis.game, analysis.plays));
    }
  }, [analysis, database, runWrite]);

  return (
    <>
      {game && (
        <HeaderItem>
          <Chip
            label={t('plays.edit')}
            trailingIcon={Pencil}
            onPress={() => navigation.navigate('boardEditor', { game })}
          />
        </HeaderItem>
      )}
      {analysis ? (
        <AnalysisView analysis={analysis} />
      ) : (
        <Screen>
          <ScrollArea>
            {search.status === 'failed' ? (
              <DictionaryError onRetry={search.retry} />
            ) : (
              <SkeletonRows label={t('dictionary.loading')} />
            )}
          </ScrollArea>
        </Screen>
      )}
    </>
  );
}
