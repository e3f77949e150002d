import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column } from '../layout/Stack';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/tokens';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

const BAR_WIDTHS = [112, 96, 120, 84, 104, 72, 92];
const SUBTITLE_WIDTH_RATIO = 1.6;

interface SkeletonRowsProps {
  /** Describes what is loading. */
  label: string;
  rowCount?: number;
}

export function SkeletonRows({
  label,
  rowCount = BAR_WIDTHS.length,
}: SkeletonRowsProps): ReactNode {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={label}>
      <RowGroup>
        {BAR_WIDTHS.slice(0, rowCount).map((width) => (
          <ListRow key={width}>
            <Column fills gap="sm">
              <View style={[styles.bar, { width, height: 14 }]} />
              <View style={[styles.bar, { width: width * SUBTITLE_WIDTH_RATIO, height: 10 }]} />
            </Column>
            <View style={[styles.bar, { width: 28, height: 20 }]} />
          </ListRow>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { borderRadius: RADII.badge, backgroundColor: colors.surfaceMuted },
}));
