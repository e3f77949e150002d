import { placeTiles, type Placement } from '@word-finder/engine/board';
import { formatRack, type Tile } from '@word-finder/engine/rules';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { saveGame } from '../../../database/games';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSettings } from '../../../state/settings';
import { useDatabaseWrite } from '../../../state/useDatabaseWrite';
import { Button } from '../../../ui/controls/Button';
import { Notice } from '../../../ui/feedback/Notice';
import { StateView } from '../../../ui/feedback/StateView';
import { PinnedArea } from '../../../ui/layout/PinnedArea';
import { Screen } from '../../../ui/layout/Screen';
import { ScrollArea } from '../../../ui/layout/ScrollArea';
import { useIsCompact } from '../../../ui/theme/useIsCompact';
import { Board } from '../board/Board';
import { useBoardSize } from '../board/useBoardSize';
import { getGameRackFormat } from '../gameRules';
import { getNoPlayCause, type GameAnalysis } from './analyzeGame';
import { PLAY_HINT_COUNTS, PlayHints } from './PlayHints';
import { PlayList } from './PlayList';
import { describeTiles } from './playText';
import { PlayToolbar } from './PlayToolbar';

const BOARD_HEIGHT_FRACTIONS = { regular: 0.445, compact: 0.4 };
const INITIAL_SELECTION = { playIndex: 0, revealedHintCount: 0 };

export function AnalysisView({ analysis }: { analysis: GameAnalysis }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runWrite = useDatabaseWrite();
  const { showsOnlyPlayHints } = useSettings();
  const boardSize = useBoardSize(BOARD_HEIGHT_FRACTIONS[useIsCompact() ? 'compact' : 'regular']);
  const [selection, setSelection] = useState({ ...INITIAL_SELECTION, analysis });
  // A selection applies only to the analysis in which it was made.
  const { playIndex, revealedHintCount } =
    selection.analysis === analysis ? selection : INITIAL_SELECTION;
  const { game, ruleSet, plays, exchange } = analysis;
  const play = plays.at(showsOnlyPlayHints ? 0 : playIndex);
  const isHidden =
    play !== undefined && showsOnlyPlayHints && revealedHintCount < PLAY_HINT_COUNTS.play;
  const showsStartSquare = isHidden && revealedHintCount >= PLAY_HINT_COUNTS.position;

  async function finishTurn(placements: Placement[], leave: Tile[]): Promise<void> {
    const nextGame = {
      ...game,
      grid: placeTiles(game.grid, placements),
      rack: formatRack(leave, getGameRackFormat(ruleSet)),
    };
    navigation.navigate('boardEditor', {
      game: nextGame,
      beforePlay: { grid: game.grid, rack: game.rack },
    });
    await runWrite((database) => saveGame(database, nextGame));
  }

  function renderPlays(): ReactNode {
    if (play === undefined) {
      const cause = getNoPlayCause(analysis);
      return <StateView title={t(`plays.${cause}.title`)} message={t(`plays.${cause}.message`)} />;
    }
    if (showsOnlyPlayHints) {
      return (
        <PlayHints
          play={play}
          revealedCount={revealedHintCount}
          onReveal={() =>
            setSelection({ analysis, playIndex, revealedHintCount: revealedHintCount + 1 })
          }
        />
      );
    }
    return (
      <PlayList
        plays={plays}
        selectedIndex={playIndex}
        onSelect={(index) => setSelection({ analysis, playIndex: index, revealedHintCount })}
      />
    );
  }

  const footer = play ? (
    !isHidden && (
      <Button label={t('plays.played')} onPress={() => finishTurn(play.placements, play.leave)} />
    )
  ) : (
    <Button
      label={t('plays.editBoardAndRack')}
      onPress={() => navigation.navigate('boardEditor', { game })}
    />
  );

  return (
    <Screen footer={footer}>
      <PinnedArea>
        <Board
          grid={game.grid}
          layout={ruleSet.layout}
          size={boardSize}
          placements={isHidden ? [] : play?.placements}
          marks={
            play && showsStartSquare ? [{ row: play.row, col: play.col, mark: 'selected' }] : []
          }
        />
      </PinnedArea>
      <ScrollArea>
        <PlayToolbar analysis={analysis} />
        {exchange && !isHidden && (
          <Notice
            tone="info"
            icon={Repeat}
            message={t('plays.exchange', { tiles: describeTiles(exchange.tiles, t) })}
            action={{ label: t('plays.exchanged'), onPress: () => finishTurn([], exchange.leave) }}
          />
        )}
        {renderPlays()}
      </ScrollArea>
    </Screen>
  );
}
