import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TERMS_URL } from '../../services/links';
import { TextButton } from '../../ui/controls/TextButton';
import { Column, Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Column>
      <Text variant="caption" color="textMuted" align="center">
        {t('paywall.freeUse')}
      </Text>
      <Row gap="xl" justify="center" wraps>
        <TextButton
          isSmall
          label={t('paywall.terms')}
          onPress={() => void Linking.openURL(TERMS_URL)}
        />
        <TextButton
          isSmall
          label={t('privacy.title')}
          onPress={() => navigation.navigate('privacy')}
        />
      </Row>
    </Column>
  );
}
