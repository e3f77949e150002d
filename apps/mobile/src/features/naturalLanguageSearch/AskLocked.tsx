import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/controls/Button';
import { StateScreen } from '../../ui/feedback/StateScreen';
import { Icon } from '../../ui/Icon';
import { Card } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { TileArt } from '../../widgets/TileArt';

/** Shows a non-subscriber one request and its answer. */
export function AskLocked(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <StateScreen
      art={
        <>
          <Card>
            <Text align="center">{t('common.quoted', { text: t('ask.examples.ending') })}</Text>
          </Card>
          <Icon icon={ArrowDown} color="primary" />
          <TileArt text={t('ask.exampleAnswer')} label={t('ask.exampleAnswer')} />
        </>
      }
      title={t('ask.lockedTitle')}
      message={t('ask.lockedMessage')}
      footer={<Button label={t('ask.unlock')} onPress={() => navigation.navigate('paywall')} />}
    />
  );
}
