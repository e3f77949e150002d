import { useQueryClient } from '@tanstack/react-query';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardScan } from '../../database/boardScans';
import { observeBestPlays } from '../../database/coachPlays';
import { deleteGame, saveGame, type Game } from '../../database/games';
import type { ScreenProps } from '../../navigation/routes';
import { requestBalanceSync } from '../../state/balanceSync';
import { useServices } from '../../state/services';
import { useSettings } from '../../state/settings';
import { useDatabaseWrite } from '../../state/useDatabaseWrite';
import { useObservable } from '../../state/useObservable';
import { Button } from '../../ui/controls/Button';
import { StateView } from '../../ui/feedback/StateView';
import { Screen } from '../../ui/layout/Screen';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { CardList } from '../../ui/lists/CardList';
import { LinkRow } from '../../ui/lists/labeledRows';
import { SwipeToDelete } from '../../ui/lists/SwipeToDelete';
import { ConfirmDialog } from '../../ui/overlays/ConfirmDialog';
import { useShowToast } from '../../ui/overlays/ToastProvider';
import { GameThumbnail } from '../../widgets/games/GameThumbnail';
import {
  getEntryTitle,
  isScan,
  useSavedGames,
  type SavedEntry,
} from '../../widgets/games/useSavedGames';
import { deleteScan } from './scan/scanStorage';

export function GamesScreen({ navigation }: ScreenProps<'games'>): ReactNode {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { showsOnlyPlayHints } = useSettings();
  const runWrite = useDatabaseWrite();
  const showToast = useShowToast();
  const savedGames = useSavedGames();
  const [paidScanToDelete, setPaidScanToDelete] = useState<BoardScan | null>(null);
  const bestPlays = useObservable(useMemo(() => observeBestPlays(services.database), [services]));

  function getSubtitle(entry: SavedEntry): string {
    const date = new Date(isScan(entry) ? entry.createdAt : entry.updatedAt).toLocaleDateString(
      i18n.language,
      { day: 'numeric', month: 'short' },
    );
    const bestPlay = showsOnlyPlayHints
      ? undefined
      : bestPlays?.find(({ gameId }) => gameId === entry.id);
    return bestPlay ? `${date} · ${t('games.lastBestPlay', { word: bestPlay.word })}` : date;
  }

  async function deleteWithUndo(game: Game): Promise<void> {
    if (await runWrite((database) => deleteGame(database, game.id))) {
      showToast({
        message: t('games.deleted'),
        action: {
          label: t('common.undo'),
          onPress: () => void runWrite((database) => saveGame(database, game)),
        },
      });
    }
  }

  async function deleteAndRefund(scan: BoardScan): Promise<void> {
    await runWrite(() => deleteScan(services, scan));
    requestBalanceSync(queryClient);
  }

  function deleteEntry(entry: SavedEntry): void {
    if (!isScan(entry)) {
      void deleteWithUndo(entry);
    } else if (entry.usedCredit === null) {
      void deleteAndRefund(entry);
    } else {
      setPaidScanToDelete(entry);
    }
  }

  function renderEntry(entry: SavedEntry): ReactNode {
    return (
      <SwipeToDelete
        key={entry.id}
        onPress={() => savedGames?.openEntry(entry)}
        onDelete={() => deleteEntry(entry)}
      >
        {(rowProps) => (
          <LinkRow
            {...rowProps}
            leading={<GameThumbnail entry={entry} />}
            title={getEntryTitle(entry, t)}
            subtitle={getSubtitle(entry)}
          />
        )}
      </SwipeToDelete>
    );
  }

  return (
    <Screen
      footer={
        <Button
          icon={Plus}
          label={t('games.newGame')}
          onPress={() => navigation.navigate('boardCoach')}
        />
      }
    >
      {savedGames && savedGames.scans.length + savedGames.games.length > 0 ? (
        <CardList<SavedEntry>
          sections={[
            { title: t('games.photos'), items: savedGames.scans },
            { title: t('games.inProgress'), items: savedGames.games },
          ]}
          getKey={({ id }) => id}
          renderItem={renderEntry}
        />
      ) : (
        <ScrollArea>
          {savedGames && (
            <StateView
              icon={Grid3x3}
              title={t('games.emptyTitle')}
              message={t('games.emptyMessage')}
            />
          )}
        </ScrollArea>
      )}
      {paidScanToDelete && (
        <ConfirmDialog
          title={t('games.deleteScanTitle')}
          message={t('games.deleteScanMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => void runWrite(() => deleteScan(services, paidScanToDelete))}
          onClose={() => setPaidScanToDelete(null)}
        />
      )}
    </Screen>
  );
}
