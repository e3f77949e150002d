import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/tokens';
import type { ListRowProps } from './ListRow';

type DeleteActionProps = Pick<ListRowProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface SwipeToDeleteProps {
  onDelete(): void;
  /** Renders the row, which must apply `actionProps` so that a screen reader can delete it. */
  children(actionProps: DeleteActionProps): ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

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
    <ReanimatedSwipeable overshootRight={false} renderRightActions={renderDeleteButton}>
      {children({
        accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
        onAccessibilityAction: () => onDelete(),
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
