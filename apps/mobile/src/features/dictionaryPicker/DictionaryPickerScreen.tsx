import { foldText, LANGUAGE_CODES } from '@word-finder/engine/rules';
import FileUp from 'lucide-react-native/icons/file-up';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import type { ScreenProps } from '../../navigation/routes';
import type { Dictionary } from '../../services/dictionaries';
import { useDictionaries, useDictionary } from '../../state/dictionaries';
import { useUpdateSettings } from '../../state/settings';
import { Button } from '../../ui/controls/Button';
import { TextField } from '../../ui/controls/TextField';
import { StateView } from '../../ui/feedback/StateView';
import { PinnedArea } from '../../ui/layout/PinnedArea';
import { Screen } from '../../ui/layout/Screen';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { getDictionaryName } from '../../widgets/dictionaryNames';
import { LanguageGroup } from './LanguageGroup';

export function DictionaryPickerScreen({ navigation }: ScreenProps<'dictionaryPicker'>): ReactNode {
  const { t } = useTranslation();
  const dictionaries = useDictionaries();
  const updateSettings = useUpdateSettings();
  const [searchText, setSearchText] = useState('');
  const { language: activeLanguage } = useDictionary();
  // The order is fixed when the screen opens, so that a selection does not move the rows.
  const [languages] = useState([...new Set([activeLanguage, ...LANGUAGE_CODES])]);

  function isMatch(dictionary: Dictionary): boolean {
    // English folding removes every diacritic.
    const names = foldText(
      `${getDictionaryName(dictionary, t)} ${t(`languages.${dictionary.language}`)}`,
      'en',
    );
    return foldText(searchText, 'en')
      .split(/\s+/)
      .every((term) => names.includes(term));
  }

  async function selectDictionary({ id }: Dictionary): Promise<void> {
    if ((await updateSettings({ dictionaryId: id })) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const matches = dictionaries.filter(isMatch);
  const searchLabel = t('dictionary.search', { total: dictionaries.length });
  return (
    <Screen
      footer={
        <Button
          variant="secondary"
          icon={FileUp}
          label={t('importList.open')}
          onPress={() => navigation.navigate('importList')}
        />
      }
    >
      <PinnedArea>
        <TextField
          content="prose"
          icon={Search}
          label={searchLabel}
          placeholder={searchLabel}
          value={searchText}
          returnKeyType="search"
          onChangeText={setSearchText}
        />
      </PinnedArea>
      <ScrollArea>
        {matches.length === 0 && (
          <StateView
            icon={SearchX}
            title={t('dictionary.noMatchTitle')}
            message={t('dictionary.noMatchMessage')}
          />
        )}
        {languages.map((language) => (
          <LanguageGroup
            key={language}
            title={LANGUAGE_NAMES[language]}
            dictionaries={matches.filter((dictionary) => dictionary.language === language)}
            onSelect={selectDictionary}
          />
        ))}
      </ScrollArea>
    </Screen>
  );
}
