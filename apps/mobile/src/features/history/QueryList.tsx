import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  clearQueries,
  deleteQuery,
  observeQueries,
  saveQuery,
  type Query,
} from '../../database/queries';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Dictionary } from '../../services/dictionaries';
import { useActivateDictionary, useDictionaries, useDictionary } from '../../state/dictionaries';
import { describeFilter } from '../../widgets/filters/describeFilter';
import { SavedItemList, type ItemLabel, type ItemStore } from './SavedItemList';

const QUERY_STORE: ItemStore<Query> = {
  observeItems: observeQueries,
  saveItem: saveQuery,
  deleteItem: deleteQuery,
  clearItems: clearQueries,
};

export function QueryList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dictionaries = useDictionaries();
  const activeDictionary = useDictionary();
  const activateDictionary = useActivateDictionary();

  function getDictionary({ dictionaryId }: Query): Dictionary {
    return dictionaries.find(({ id }) => id === dictionaryId) ?? activeDictionary;
  }

  function getLabel(query: Query): ItemLabel {
    const { tool, text, options } = query;
    const { language } = getDictionary(query);
    const [title, ...details] = [
      text,
      options.boardLetters
        ? t('filters.labels.boardLetters', { letters: options.boardLetters })
        : '',
      options.length ? t('common.letters', { count: options.length }) : '',
      ...(options.filters ?? []).map((filter) => describeFilter(filter, language, t)),
    ].filter(Boolean);

    return {
      title,
      subtitle: [t(`tools.${tool}.name`), LANGUAGE_NAMES[language], ...details].join(' · '),
      isWord: text !== '' && tool !== 'ask',
    };
  }

  async function restoreQuery(query: Query): Promise<void> {
    await activateDictionary(query.dictionaryId);
    navigation.navigate(query.tool, { text: query.text, options: query.options });
  }

  return (
    <SavedItemList
      kind="queries"
      store={QUERY_STORE}
      emptyIcon={History}
      getLabel={getLabel}
      onOpen={restoreQuery}
    />
  );
}
