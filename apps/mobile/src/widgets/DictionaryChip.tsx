import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { useDictionary } from '../state/dictionaries';
import { Chip } from '../ui/controls/Chip';
import { getDictionaryName } from './dictionaryNames';

/** Names the active dictionary and opens the Picker. The short form fits a header. */
export function DictionaryChip({ isShort = false }: { isShort?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dictionary = useDictionary();
  const name = getDictionaryName(dictionary, t);
  const code = dictionary.language.toUpperCase();

  return (
    <Chip
      label={isShort ? code : name}
      accessibilityLabel={t('dictionary.chipLabel', { name: isShort ? `${code}, ${name}` : name })}
      icon={isShort ? undefined : BookOpen}
      trailingIcon={ChevronDown}
      onPress={() => navigation.navigate('dictionaryPicker')}
    />
  );
}
