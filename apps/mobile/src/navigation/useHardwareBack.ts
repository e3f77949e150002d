import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `onBack` is set, Android's back action calls it instead of closing the focused screen. */
export function useHardwareBack(onBack: (() => void) | null): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (onBack === null || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isFocused]);
}
