import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveGame, type Game } from '../../database/games';
import type { ScreenProps } from '../../navigation/routes';
import { useDictionary } from '../../state/dictionaries';
import { useDatabaseWrite } from '../../state/useDatabaseWrite';
import { Text } from '../../ui/Text';
import { BoardEditor } from './editor/BoardEditor';

/** Edits a typed or saved game, and saves every change. */
export function BoardEditorScreen({
  route: { params },
  navigation,
}: ScreenProps<'boardEditor'>): ReactNode {
  const { t } = useTranslation();
  const { id: dictionaryId } = useDictionary();
  const runWrite = useDatabaseWrite();
  const [game, setGame] = useState(params.game);

  function updateGame(newGame: Game): Promise<boolean> {
    setGame(newGame);
    return runWrite((database) => saveGame(database, { ...newGame, dictionaryId }));
  }

  async function showPlays(): Promise<void> {
    if (await updateGame(game)) {
      navigation.popTo('plays', { gameId: game.id });
    }
  }

  return (
    <BoardEditor
      game={game}
      initialUndo={params.beforePlay}
      header={
        <Text variant="label" color="textMuted" align="center">
          {params.beforePlay ? t('editor.nextTurnHint') : t('editor.tapHint')}
        </Text>
      }
      onChange={updateGame}
      onRescan={() => navigation.replace('boardCoach', { game })}
      onSubmit={showPlays}
    />
  );
}
