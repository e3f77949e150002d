import { useQueryClient } from '@tanstack/react-query';
import { useMachine } from '@xstate/react';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/services';
import { Button } from '../../ui/controls/Button';
import { StateScreen } from '../../ui/feedback/StateScreen';
import { useShowToast } from '../../ui/overlays/ToastProvider';
import { PhotoArt } from './scan/PhotoArt';
import { scanMachine } from './scan/scanMachine';
import { ScanProblem } from './scan/ScanProblem';
import { ScanReview } from './scan/ScanReview';

export function ScanScreen({ route, navigation }: ScreenProps<'scan'>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [state, send, actor] = useMachine(scanMachine, {
    input: { services, queryClient, scan: route.params.scan },
  });
  const { scan } = state.context;
  const isRead = scan.corners !== null;
  const isDone = state.matches('done');

  useEffect(
    () => actor.on('saveFailed', () => showToast({ message: t('common.saveFailed') })).unsubscribe,
    [actor, showToast, t],
  );

  useEffect(() => {
    if (isDone) {
      navigation.popTo('plays', { gameId: scan.gameId });
    } else if (isRead) {
      navigation.setOptions({ title: t('scan.reviewTitle') });
    }
  }, [isDone, isRead, navigation, scan.gameId, t]);

  if (isRead) {
    return (
      <ScanReview
        scan={scan}
        onEdit={(changes) => send({ type: 'EDIT', changes })}
        onConfirm={() => send({ type: 'CONFIRM' })}
      />
    );
  }

  if (state.matches('analysing')) {
    return (
      <StateScreen
        art={<PhotoArt photo={scan.photo} icon={ScanLine} isScanning />}
        title={t('scan.readingTitle')}
        message={t('scan.readingMessage')}
        footer={
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => send({ type: 'CANCEL' })}
          />
        }
      />
    );
  }

  return <ScanProblem scan={scan} onRetry={() => send({ type: 'RETRY' })} />;
}
