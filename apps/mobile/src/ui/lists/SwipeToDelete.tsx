import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/tokens';
import type { ListRowProps } from './ListRow';

type RowProps = Required<
  Pick<ListRowProps, 'accessibilityActions' | 'onAccessibilityAction' | 'onPress'>
>;

interface SwipeToDeleteProps {
  /** Not called for the touch that opens or closes the row. */
  onPress(): void;
  onDelete(): void;
  /** Renders the row, which must apply `rowProps`. They also let a screen reader delete it. */
  children(rowProps: RowProps): ReactNode;
}

export function SwipeToDelete({ onPress, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSwipedRef = useRef(false);

  function renderDeleteButton(): ReactNode {
    return (
      <Touchable onPress={() => onDelete()} style={styles.button}>
        <Icon icon={Trash} color="onDanger" size={18} />
        <Text variant="captionStrong" color="onDanger">
          {t('common.delete')}
        </Text>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      renderRightActions={renderDeleteButton}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
        onAccessibilityAction: () => onDelete(),
        onPress: () => !isSwipedRef.current && onPress(),
      })}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 84,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.danger,
  },
}));
