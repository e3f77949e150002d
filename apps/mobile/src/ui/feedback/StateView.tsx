import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Column } from '../layout/Stack';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { RADII, SPACING } from '../theme/tokens';
import { useAnnouncement } from './useAnnouncement';

interface StateViewProps {
  /** An illustration. `icon` is the simpler alternative. */
  art?: ReactNode;
  icon?: LucideIcon;
  title: string;
  message?: string;
  /** The next actions. */
  children?: ReactNode;
}

/** An empty, error or waiting state, centered in the remaining space of a `ScrollArea`. */
export function StateView({ art, icon, title, message, children }: StateViewProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <View style={styles.view}>
      {art && <View style={styles.art}>{art}</View>}
      {icon && (
        <View style={styles.iconCircle}>
          <Icon icon={icon} color="primary" size={32} />
        </View>
      )}
      <Column gap="sm">
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  view: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  art: { alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.sm },
  iconCircle: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: RADII.round,
    backgroundColor: colors.primaryMuted,
  },
}));
