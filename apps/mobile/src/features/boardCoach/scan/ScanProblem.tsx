import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Pause from 'lucide-react-native/icons/pause';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BoardScan } from '../../../database/boardScans';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useCredits } from '../../../state/entitlement';
import { useServices } from '../../../state/services';
import { useDatabaseWrite } from '../../../state/useDatabaseWrite';
import { Button } from '../../../ui/controls/Button';
import { StateScreen } from '../../../ui/feedback/StateScreen';
import { PhotoArt } from './PhotoArt';
import { deleteScan } from './scanStorage';

const PROBLEMS = {
  offline: { icon: WifiOff, remedy: 'wait' },
  noBoard: { icon: ScanSearch, remedy: 'retake' },
  boardCutOff: { icon: ScanSearch, remedy: 'retake' },
  tooBlurred: { icon: ScanSearch, remedy: 'retake' },
  invalidImage: { icon: ScanSearch, remedy: 'retake' },
  busy: { icon: Hourglass, remedy: 'retry' },
  timeout: { icon: Hourglass, remedy: 'retry' },
  cancelled: { icon: Pause, remedy: 'retry' },
  error: { icon: CloudAlert, remedy: 'retry' },
  noCredit: { icon: Lock, remedy: 'retry' },
} as const;

/** The view of a scan that failed or waits for a connection. */
export function ScanProblem({ scan, onRetry }: { scan: BoardScan; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const runWrite = useDatabaseWrite();
  const problem = scan.failure ?? 'offline';
  const needsCredit = !useCredits().canScan && problem === 'noCredit';
  const { icon, remedy } = PROBLEMS[problem];

  useEffect(() => {
    if (needsCredit) {
      navigation.navigate('paywall');
    }
  }, [needsCredit, navigation]);

  async function replaceScan(screen: 'boardCoach' | 'boardEditor'): Promise<void> {
    if (await runWrite(() => deleteScan(services, scan))) {
      navigation.replace(screen, { game: scan.game });
    }
  }

  const actions = {
    wait: { label: t('scan.later'), onPress: navigation.popToTop },
    retake: { label: t('scan.retake'), onPress: () => replaceScan('boardCoach') },
    retry: { label: t('common.tryAgain'), onPress: onRetry },
    purchase: { label: t('scan.getScans'), onPress: () => navigation.navigate('paywall') },
  };

  return (
    <StateScreen
      art={<PhotoArt photo={scan.photo} icon={icon} />}
      title={t(`scan.problems.${problem}.title`)}
      message={`${t(`scan.problems.${problem}.message`)} ${t('scan.notCharged')}`}
      footer={
        <>
          <Button {...actions[needsCredit ? 'purchase' : remedy]} />
          <Button
            variant="secondary"
            label={t('scan.typeInstead')}
            onPress={() => replaceScan('boardEditor')}
          />
        </>
      }
    />
  );
}
