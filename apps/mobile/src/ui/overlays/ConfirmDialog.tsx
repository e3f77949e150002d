import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { Column } from '../layout/Stack';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  /** Called after either answer. */
  onClose(): void;
}

/** Asks before a destructive action. It is visible while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textMuted">{message}</Text>
      <Column gap="sm">
        <Button variant="danger" label={confirmLabel} onPress={confirmAction} />
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
