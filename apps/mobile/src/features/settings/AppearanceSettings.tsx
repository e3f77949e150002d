import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS } from '../../i18n/languageNames';
import { useSettings, useUpdateSettings } from '../../state/settings';
import { SwitchRow } from '../../ui/lists/labeledRows';
import { RowSection } from '../../ui/lists/RowSection';
import { SelectRow } from '../../ui/lists/SelectRow';

export function AppearanceSettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const systemOption = { value: 'system', title: t('settings.followSystem') } as const;

  return (
    <RowSection title={t('settings.appearance')}>
      <SelectRow
        title={t('settings.appLanguage')}
        options={[systemOption, ...LANGUAGE_OPTIONS]}
        value={settings.appLanguage}
        onChange={(appLanguage) => void updateSettings({ appLanguage })}
      />
      <SelectRow
        title={t('settings.theme')}
        options={[
          systemOption,
          { value: 'light', title: t('settings.lightTheme') },
          { value: 'dark', title: t('settings.darkTheme') },
        ]}
        value={settings.theme}
        onChange={(theme) => void updateSettings({ theme })}
      />
      <SwitchRow
        title={t('settings.highContrastClues')}
        subtitle={t('settings.highContrastCluesHint')}
        isOn={settings.hasHighContrastClues}
        onChange={(isOn) => void updateSettings({ hasHighContrastClues: isOn })}
      />
    </RowSection>
  );
}
