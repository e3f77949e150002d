import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '../controls/TextButton';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { RADII, SPACING } from '../theme/tokens';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { background: 'primaryMuted', foreground: 'primary' },
  warning: { background: 'blankMuted', foreground: 'blank' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

/** An inline message, which is also announced. */
export function Notice({ message, tone = 'warning', icon = Info, action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(message);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={18} />
      <View style={styles.message}>
        <Text variant="label" color={foreground}>
          {message}
        </Text>
      </View>
      {action && <TextButton {...action} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
