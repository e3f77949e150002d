import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { SPACING, type Spacing } from '../theme/tokens';

interface ColumnProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fills?: boolean;
  children?: ReactNode;
}

interface RowProps extends ColumnProps {
  wraps?: boolean;
}

function getStackStyle({ gap, align, justify, fills }: ColumnProps): ViewStyle {
  return {
    gap: gap && SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fills ? 1 : undefined,
  };
}

export function Column({ children, ...props }: ColumnProps): ReactNode {
  return <View style={getStackStyle(props)}>{children}</View>;
}

export function Row({ children, wraps = false, align = 'center', ...props }: RowProps): ReactNode {
  const rowStyle: ViewStyle = { flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' };
  return <View style={[getStackStyle({ align, ...props }), rowStyle]}>{children}</View>;
}
