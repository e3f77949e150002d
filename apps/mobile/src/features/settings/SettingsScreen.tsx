import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/layout/Screen';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { LinkRow } from '../../ui/lists/labeledRows';
import { RowSection } from '../../ui/lists/RowSection';
import { AppearanceSettings } from './AppearanceSettings';
import { WordSettings } from './WordSettings';

export function SettingsScreen({ navigation }: ScreenProps<'settings'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollArea>
        <WordSettings />
        <AppearanceSettings />
        <RowSection title={t('settings.about')}>
          <LinkRow title={t('privacy.title')} onPress={() => navigation.navigate('privacy')} />
          <LinkRow title={t('licenses.title')} onPress={() => navigation.navigate('licenses')} />
        </RowSection>
      </ScrollArea>
    </Screen>
  );
}
