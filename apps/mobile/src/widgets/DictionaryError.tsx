import BookX from 'lucide-react-native/icons/book-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { Button } from '../ui/controls/Button';
import { StateView } from '../ui/feedback/StateView';
import { Column } from '../ui/layout/Stack';

export function DictionaryError({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <StateView
      icon={BookX}
      title={t('dictionary.loadFailedTitle')}
      message={t('dictionary.loadFailedMessage')}
    >
      <Column gap="sm">
        <Button
          label={t('dictionary.pickAnother')}
          onPress={() => navigation.navigate('dictionaryPicker')}
        />
        <Button variant="secondary" label={t('common.tryAgain')} onPress={onRetry} />
      </Column>
    </StateView>
  );
}
