import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../state/services';
import { Button } from '../../ui/controls/Button';
import { StateView } from '../../ui/feedback/StateView';
import { Column } from '../../ui/layout/Stack';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { ListeningIndicator } from './ListeningIndicator';
import type { VoiceState } from './useVoiceEntry';

interface VoiceSheetProps {
  state: VoiceState;
  expectsLetters: boolean;
  onRetry(): void;
  onFinish(): void;
  onClose(): void;
}

export function VoiceSheet({
  state,
  expectsLetters,
  onRetry,
  onFinish,
  onClose,
}: VoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();

  if (state.status === 'listening') {
    return (
      <Sheet title={t('voice.title')} onClose={onClose}>
        <Column align="center" gap="lg">
          <ListeningIndicator />
          <Text variant="title" align="center">
            {state.text || t('voice.listening')}
          </Text>
          <Text color="textMuted" align="center">
            {expectsLetters ? t('voice.lettersHint') : t('voice.proseHint')}
          </Text>
        </Column>
        <Button label={t('common.done')} onPress={onFinish} />
      </Sheet>
    );
  }

  function openSettings(): void {
    onClose();
    void device.openSystemSettings();
  }

  const actions = {
    nothingHeard: { label: t('common.tryAgain'), onPress: onRetry },
    failed: { label: t('common.tryAgain'), onPress: onRetry },
    denied: { label: t('common.openSettings'), onPress: openSettings },
    unavailable: { label: t('voice.typeInstead'), onPress: onClose },
  };

  return (
    <Sheet title={t('voice.title')} onClose={onClose}>
      <StateView
        icon={MicOff}
        title={t(`voice.${state.status}.title`)}
        message={t(`voice.${state.status}.message`)}
      />
      <Button {...actions[state.status]} />
    </Sheet>
  );
}
