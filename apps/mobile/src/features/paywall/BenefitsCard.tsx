import Ban from 'lucide-react-native/icons/ban';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDictionary } from '../../state/dictionaries';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme/createStyles';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { TileArt } from '../../widgets/TileArt';
import { useSpeechAccess } from '../../widgets/voice/useSpeechAccess';

export function BenefitsCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { access } = useSpeechAccess(useDictionary().language);
  const benefits = [
    { name: 'scans', icon: ScanLine },
    access === 'unavailable'
      ? ({ name: 'voiceUnavailable', icon: MicOff } as const)
      : ({ name: 'voice', icon: Mic } as const),
    { name: 'ask', icon: MessageSquareText },
    { name: 'noAds', icon: Ban },
  ] as const;

  return (
    <View style={styles.card}>
      <TileArt text="ULTRA" label={t('paywall.title')} />
      <Column gap="sm">
        {benefits.map(({ name, icon }) => (
          <Row key={name} gap="md">
            <Icon icon={icon} color="accent" />
            <Text color="onHero">{t(`paywall.benefits.${name}`)}</Text>
          </Row>
        ))}
      </Column>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.lg, padding: 18, borderRadius: RADII.card, backgroundColor: colors.hero },
}));
