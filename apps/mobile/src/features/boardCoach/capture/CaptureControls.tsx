import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout/Stack';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { RADII, SPACING } from '../../../ui/theme/tokens';

interface CaptureControlsProps {
  canTakePhoto: boolean;
  onTakePhoto(): void;
  onPickPhoto(): void;
  onTypeBoard(): void;
}

function SideButton({
  icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();

  return (
    <Touchable onPress={() => onPress()} style={styles.sideButton}>
      <View style={styles.sideIcon}>
        <Icon icon={icon} />
      </View>
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

export function CaptureControls({
  canTakePhoto,
  onTakePhoto,
  onPickPhoto,
  onTypeBoard,
}: CaptureControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row>
      <SideButton icon={ImageIcon} label={t('capture.photos')} onPress={onPickPhoto} />
      <Touchable
        aria-label={t('capture.takePhoto')}
        disabled={!canTakePhoto}
        onPress={() => onTakePhoto()}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <SideButton icon={KeyboardIcon} label={t('capture.typeBoard')} onPress={onTypeBoard} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  sideButton: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  sideIcon: {
    padding: SPACING.md,
    borderRadius: RADII.round,
    backgroundColor: colors.surfaceMuted,
  },
  shutterRing: {
    padding: SPACING.xs,
    borderWidth: 4,
    borderColor: colors.onHero,
    borderRadius: RADII.round,
  },
  shutter: { width: 68, height: 68, borderRadius: RADII.round, backgroundColor: colors.onHero },
}));
