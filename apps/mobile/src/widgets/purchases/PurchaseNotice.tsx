import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../ui/feedback/Notice';
import type { PurchaseProblem } from './usePurchaseFlow';

const TONES = {
  pending: 'info',
  undelivered: 'info',
  nothingToRestore: 'info',
  unverified: 'danger',
  refused: 'danger',
  unreachable: 'danger',
} as const;

export function PurchaseNotice({ problem }: { problem: PurchaseProblem | null }): ReactNode {
  const { t } = useTranslation();

  return (
    problem && (
      <Notice
        tone={TONES[problem.status]}
        message={t(`paywall.outcomes.${problem.status}`, { storeMessage: problem.storeMessage })}
      />
    )
  );
}
