import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDictionary, useRuleSet } from '../../state/dictionaries';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { TileRow } from '../../ui/tiles/TileRow';
import { getWordFaces } from '../../widgets/tileFaces';

export function WordFinderCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const ruleSet = useRuleSet(useDictionary().language);

  return (
    <Touchable onPress={() => navigation.navigate('wordFinder')} style={styles.card}>
      <Row gap="sm">
        <Column fills>
          <Text variant="heading" color="onHero">
            {t('home.heroTitle')}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {t('tools.wordFinder.tagline')}
          </Text>
        </Column>
        <Icon icon={ArrowRight} color="onHero" />
      </Row>
      <TileRow
        tiles={getWordFaces(t('home.heroTiles'), ruleSet)}
        label={t('tools.wordFinder.name')}
      />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.hero,
  },
}));
