import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDictionary, useRuleSet } from '../../state/dictionaries';
import { useServices } from '../../state/services';
import { useSettings, useUpdateSettings } from '../../state/settings';
import { LinkRow, SwitchRow } from '../../ui/lists/labeledRows';
import { RowSection } from '../../ui/lists/RowSection';
import { getDictionaryName } from '../../widgets/dictionaryNames';
import { RuleSetSheet } from '../../widgets/RuleSetSheet';
import { useSpeechAccess } from '../../widgets/voice/useSpeechAccess';

export function WordSettings(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useAppNavigation();
  const { showsOffensiveWords } = useSettings();
  const updateSettings = useUpdateSettings();
  const dictionary = useDictionary();
  const ruleSet = useRuleSet(dictionary.language);
  const { access: speechAccess } = useSpeechAccess(dictionary.language);
  const [isChoosingRuleSet, setIsChoosingRuleSet] = useState(false);

  return (
    <RowSection title={t('settings.words')}>
      <LinkRow
        title={t('settings.defaultDictionary')}
        subtitle={getDictionaryName(dictionary, t)}
        onPress={() => navigation.navigate('dictionaryPicker')}
      />
      <LinkRow
        title={t('ruleSets.title')}
        subtitle={t(`ruleSets.names.${ruleSet.id}`)}
        onPress={() => setIsChoosingRuleSet(true)}
      />
      <SwitchRow
        title={t('settings.offensiveWords')}
        subtitle={t('settings.offensiveWordsHint')}
        isOn={showsOffensiveWords}
        onChange={(isOn) => void updateSettings({ showsOffensiveWords: isOn })}
      />
      {speechAccess === 'denied' && (
        <LinkRow
          title={t('voice.denied.title')}
          subtitle={t('voice.denied.message')}
          onPress={() => void device.openSystemSettings()}
        />
      )}
      {isChoosingRuleSet && (
        <RuleSetSheet
          language={dictionary.language}
          value={ruleSet.id}
          onChange={(ruleSetId) => void updateSettings({ ruleSetId })}
          onClose={() => setIsChoosingRuleSet(false)}
        />
      )}
    </RowSection>
  );
}
