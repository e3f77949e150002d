import { Keyboard } from 'react-native';

import type { WordDetailParams } from './routes';
import { useAppNavigation } from './useAppNavigation';

export function useOpenWordDetail(): (params: WordDetailParams) => void {
  const navigation = useAppNavigation();

  return (params) => {
    Keyboard.dismiss();
    navigation.navigate('wordDetail', params);
  };
}
