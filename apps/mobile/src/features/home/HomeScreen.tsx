import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { IconButton } from '../../ui/controls/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { Column, Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { useIsCompact } from '../../ui/theme/useIsCompact';
import { DictionaryChip } from '../../widgets/DictionaryChip';
import { AdFooter } from './AdFooter';
import { BoardCoachCard } from './BoardCoachCard';
import { ContinueCard } from './ContinueCard';
import { LexiconPreloader } from './LexiconPreloader';
import { ToolGrid } from './ToolGrid';
import { useHasBeenIdle } from './useHasBeenIdle';
import { WordFinderCard } from './WordFinderCard';

export function HomeScreen({ navigation }: ScreenProps<'home'>): ReactNode {
  const { t } = useTranslation();
  const hasBeenIdle = useHasBeenIdle();
  const isCompact = useIsCompact();

  return (
    <>
      <Screen hasHeader={false}>
        <ScrollArea>
          <Column gap="xs">
            <Row gap="sm">
              <Column fills>
                <Text variant={isCompact ? 'title' : 'display'} role="heading">
                  {t('common.appName')}
                </Text>
              </Column>
              <IconButton
                icon={History}
                label={t('history.title')}
                onPress={() => navigation.navigate('history')}
              />
              <IconButton
                icon={Settings}
                label={t('settings.title')}
                onPress={() => navigation.navigate('settings')}
              />
            </Row>
            <Row>
              <DictionaryChip />
            </Row>
            <WordFinderCard />
          </Column>
          <BoardCoachCard />
          <ContinueCard />
          <ToolGrid />
        </ScrollArea>
      </Screen>
      {hasBeenIdle && <LexiconPreloader />}
      {hasBeenIdle && <AdFooter />}
    </>
  );
}
