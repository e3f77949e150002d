import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { CreditsBadge } from '../../widgets/CreditsBadge';
import { ToolCard } from './ToolCard';

export function BoardCoachCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <ToolCard onPress={() => navigation.navigate('boardCoach')}>
      <View style={styles.art}>
        <Icon icon={ScanLine} color="onAccent" size={32} />
      </View>
      <Column fills>
        <Row gap="xs" justify="space-between" wraps>
          <Text variant="heading">{t('tools.boardCoach.name')}</Text>
          <CreditsBadge />
        </Row>
        <Text variant="caption" color="textMuted">
          {t('tools.boardCoach.tagline')}
        </Text>
      </Column>
    </ToolCard>
  );
}

const useStyles = createStyles((colors) => ({
  art: {
    margin: 2,
    padding: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.accent,
  },
}));
