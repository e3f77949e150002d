import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { createStyles } from '../theme/createStyles';
import { MIN_TARGET_SIZE, RADII } from '../theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  variant?: 'muted' | 'plain' | 'primary';
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant = 'muted',
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} color={variant === 'primary' ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADII.round,
  },
  muted: { backgroundColor: colors.surfaceMuted },
  plain: {},
  primary: { backgroundColor: colors.primary },
}));
