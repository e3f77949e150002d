import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { useTheme } from './theme/ThemeProvider';
import { TEXT_VARIANTS, type TextVariant } from './theme/tokens';

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Body text scales to 200%. Larger variants scale less, as the system's own styles do. */
const MAX_FONT_SCALE = 2;
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.5,
  heading: 1.6,
  word: 1.7,
};

export function Text({ variant = 'body', color = 'text', align, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align, flexShrink: 1 }]}
    />
  );
}
