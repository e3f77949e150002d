import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. Its control or an adjacent text carries the label. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = 22,
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
