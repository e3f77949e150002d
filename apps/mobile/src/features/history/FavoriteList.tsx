import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  clearFavorites,
  deleteFavorite,
  observeFavorites,
  saveFavorite,
  type Favorite,
} from '../../database/favorites';
import { useOpenWordDetail } from '../../navigation/useOpenWordDetail';
import { useDictionaries } from '../../state/dictionaries';
import { getDictionaryName } from '../../widgets/dictionaryNames';
import { SavedItemList, type ItemLabel, type ItemStore } from './SavedItemList';

const FAVORITE_STORE: ItemStore<Favorite> = {
  observeItems: observeFavorites,
  saveItem: saveFavorite,
  deleteItem: deleteFavorite,
  clearItems: clearFavorites,
};

export function FavoriteList(): ReactNode {
  const { t } = useTranslation();
  const dictionaries = useDictionaries();
  const openWordDetail = useOpenWordDetail();

  function getLabel({ word, dictionaryId }: Favorite): ItemLabel {
    const dictionary = dictionaries.find(({ id }) => id === dictionaryId);
    return {
      title: word,
      subtitle: dictionary ? getDictionaryName(dictionary, t) : '',
      isWord: true,
    };
  }

  return (
    <SavedItemList
      kind="favorites"
      store={FAVORITE_STORE}
      emptyIcon={Star}
      getLabel={getLabel}
      onOpen={({ word, dictionaryId }) => openWordDetail({ word, dictionaryId })}
    />
  );
}
