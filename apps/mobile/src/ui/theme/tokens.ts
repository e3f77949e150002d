import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADII = { badge: 8, button: 16, card: 20, sheet: 28, round: 999 } as const;

export const MIN_TARGET_SIZE = 44;
/** On a wider window, content is a centered column of this width. */
export const MAX_CONTENT_WIDTH = 600;
export const MOTION_DURATION_MS = 200;

/** PostScript names, which both platforms resolve to the files in `assets/fonts`. */
export const FONTS = {
  serif: 'Fraunces-Bold',
  medium: 'Figtree-Medium',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: FONTS.serif, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26 },
  word: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: 0.7 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 17 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: FONTS.extraBold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type Spacing = keyof typeof SPACING;
export type TextVariant = keyof typeof TEXT_VARIANTS;
