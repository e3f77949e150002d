import { isSolved, MAX_ROW_COUNT, type DailyPuzzle } from '@word-finder/engine/daily';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings, useUpdateSettings } from '../../state/settings';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { Notice } from '../../ui/feedback/Notice';
import { StateView } from '../../ui/feedback/StateView';
import { useAnnouncement } from '../../ui/feedback/useAnnouncement';
import { Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { CandidateGrid, OnlyCandidate } from './Candidates';
import { DailyHints } from './DailyHints';
import { NoMatch } from './NoMatch';
import { Suggestions } from './Suggestions';
import type { DailySessionState } from './useDailySession';

export interface DailyAnalysis {
  puzzle: DailyPuzzle;
  candidates: string[];
}

interface DailyResultsProps extends DailyAnalysis {
  session: DailySessionState;
  onReset(): void;
}

function CandidateCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const { showsOnlyDailyHints } = useSettings();
  const updateSettings = useUpdateSettings();
  const countText = t('dailyFive.wordsLeft', { count });
  useAnnouncement(countText);

  return (
    <Row justify="space-between" gap="xs" wraps>
      <Text variant="title" role="heading">
        {countText}
      </Text>
      <Chip
        icon={Lightbulb}
        label={t('common.hintsOnly')}
        isChecked={showsOnlyDailyHints}
        onPress={() => void updateSettings({ showsOnlyDailyHints: !showsOnlyDailyHints })}
      />
    </Row>
  );
}

export function DailyResults({
  puzzle,
  candidates,
  session,
  onReset,
}: DailyResultsProps): ReactNode {
  const { t } = useTranslation();
  const { showsOnlyDailyHints } = useSettings();
  const hasGuessLeft = puzzle.rows.length < MAX_ROW_COUNT;

  if (isSolved(puzzle.rows)) {
    return (
      <StateView
        icon={PartyPopper}
        title={t('dailyFive.solved', { count: puzzle.rows.length })}
        message={t('dailyFive.solvedMessage')}
      >
        <Button variant="tonal" label={t('dailyFive.startOver')} onPress={onReset} />
      </StateView>
    );
  }

  if (candidates.length === 0) {
    return <NoMatch puzzle={puzzle} session={session} />;
  }

  function renderHelp(): ReactNode {
    const resetKey = JSON.stringify(puzzle.rows);
    if (showsOnlyDailyHints) {
      return <DailyHints key={resetKey} puzzle={puzzle} />;
    }
    if (candidates.length === 1) {
      return <OnlyCandidate word={candidates[0]} />;
    }
    return (
      <>
        {hasGuessLeft && <Suggestions puzzle={puzzle} onUse={session.addGuess} />}
        {puzzle.rows.length > 0 && <CandidateGrid key={resetKey} candidates={candidates} />}
      </>
    );
  }

  return (
    <>
      <CandidateCount count={candidates.length} />
      {!hasGuessLeft && <Notice tone="info" message={t('dailyFive.allRowsUsed')} />}
      {renderHelp()}
    </>
  );
}
