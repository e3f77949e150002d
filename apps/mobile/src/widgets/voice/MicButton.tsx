import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useIsSubscriber } from '../../state/entitlement';
import { IconButton } from '../../ui/controls/IconButton';
import { useVoiceEntry, type VoiceEntryOptions } from './useVoiceEntry';
import { VoiceSheet } from './VoiceSheet';

interface MicButtonProps extends VoiceEntryOptions {
  /** A sheet would cover the Paywall, so there only a subscriber sees the button. */
  isInSheet?: boolean;
}

export function MicButton({ isInSheet = false, ...options }: MicButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSubscriber = useIsSubscriber();
  const { state, isDenied, startListening, finishListening, cancelEntry } = useVoiceEntry(options);
  const isVisible = !isDenied && (isSubscriber || !isInSheet);

  function handlePress(): void {
    Keyboard.dismiss();
    if (isSubscriber) {
      void startListening();
    } else {
      navigation.navigate('paywall');
    }
  }

  return (
    <>
      {isVisible && <IconButton icon={Mic} label={t('voice.title')} onPress={handlePress} />}
      {state && (
        <VoiceSheet
          state={state}
          expectsLetters={options.field !== 'prose'}
          onRetry={handlePress}
          onFinish={finishListening}
          onClose={cancelEntry}
        />
      )}
    </>
  );
}
