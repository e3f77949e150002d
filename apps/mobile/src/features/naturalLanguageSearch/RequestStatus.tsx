import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/controls/Button';
import { StateView } from '../../ui/feedback/StateView';
import { ScrollArea } from '../../ui/layout/ScrollArea';
import { SkeletonRows } from '../../ui/lists/SkeletonRows';
import type { AskProblem } from './useAsk';

interface RequestStatusProps {
  state: 'waiting' | AskProblem;
  onRetry(): void;
  onDismiss(): void;
}

function ProblemView({
  problem,
  onRetry,
  onDismiss,
}: Omit<RequestStatusProps, 'state'> & { problem: AskProblem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, ...action } = {
    offline: { icon: WifiOff, label: t('ask.useFilters'), onPress: onDismiss },
    notWordSearch: { icon: MessageCircleQuestion, label: t('ask.useFilters'), onPress: onDismiss },
    subscriptionRequired: {
      icon: Lock,
      label: t('ask.unlock'),
      onPress: () => navigation.navigate('paywall'),
    },
    busy: { icon: Hourglass, label: t('common.tryAgain'), onPress: onRetry },
    failed: { icon: CloudAlert, label: t('common.tryAgain'), onPress: onRetry },
  }[problem];

  return (
    <StateView
      icon={icon}
      title={t(`ask.problems.${problem}.title`)}
      message={t(`ask.problems.${problem}.message`)}
    >
      <Button variant="tonal" {...action} />
    </StateView>
  );
}

export function RequestStatus({ state, ...handlers }: RequestStatusProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollArea>
      {state === 'waiting' ? (
        <SkeletonRows label={t('ask.waiting')} />
      ) : (
        <ProblemView problem={state} {...handlers} />
      )}
    </ScrollArea>
  );
}
