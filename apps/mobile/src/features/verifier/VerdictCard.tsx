import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOpenWordDetail } from '../../navigation/useOpenWordDetail';
import { useDictionary } from '../../state/dictionaries';
import { useServices } from '../../state/services';
import { Touchable } from '../../ui/controls/Touchable';
import { useAnnouncement } from '../../ui/feedback/useAnnouncement';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { getDictionaryName } from '../../widgets/dictionaryNames';
import { TileArt } from '../../widgets/TileArt';
import type { WordVerdict } from './verifyWords';

/** The verdict on all the words together: a play is valid only if each of its words is. */
export function VerdictCard({ verdicts }: { verdicts: WordVerdict[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { device } = useServices();
  const dictionaryName = getDictionaryName(useDictionary(), t);
  const openWordDetail = useOpenWordDetail();
  const isValid = verdicts.every((verdict) => verdict.isValid);
  const singleVerdict = verdicts.length === 1 ? verdicts[0] : null;
  const title = isValid ? t('verifier.valid') : t('verifier.notValid');
  const color = isValid ? 'onHero' : 'danger';
  const cardStyle = [styles.card, !isValid && styles.invalid];
  useAnnouncement(`${verdicts.map(({ typedWord }) => typedWord).join(', ')}: ${title}`);

  useEffect(() => {
    if (isValid) {
      device.triggerHaptic();
    }
  }, [isValid, device]);

  const summary = (
    <Column align="center" gap="xs">
      <Row gap="sm">
        <Icon icon={isValid ? CircleCheck : CircleX} color={color} size={30} />
        <Text variant="display" color={color}>
          {title}
        </Text>
      </Row>
      <Text color={color} align="center">
        {singleVerdict?.isValid
          ? `${dictionaryName} · ${t('common.points', { count: singleVerdict.score })}`
          : dictionaryName}
      </Text>
      {singleVerdict?.problem && (
        <Text variant="label" color={color} align="center">
          {t(`verifier.problems.${singleVerdict.problem}`)}
        </Text>
      )}
    </Column>
  );

  if (singleVerdict === null || singleVerdict.problem !== null) {
    return <View style={cardStyle}>{summary}</View>;
  }

  return (
    <Touchable onPress={() => openWordDetail({ word: singleVerdict.word })} style={cardStyle}>
      <TileArt text={singleVerdict.word} label={singleVerdict.word} />
      {summary}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.hero,
  },
  invalid: { backgroundColor: colors.dangerMuted },
}));
