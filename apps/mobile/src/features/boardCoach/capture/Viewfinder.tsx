import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme/createStyles';
import { useTheme } from '../../../ui/theme/ThemeProvider';
import { RADII, SPACING } from '../../../ui/theme/tokens';

const CORNER_BRACKETS =
  'M4 16V9a5 5 0 015-5h7M84 4h7a5 5 0 015 5v7M96 84v7a5 5 0 01-5 5h-7M16 96H9a5 5 0 01-5-5v-7';

/** Frames the camera view in `children` with a square guide for the board. */
export function Viewfinder({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.viewfinder}>
      <View aria-hidden style={styles.camera}>
        {children}
        <View style={styles.guide}>
          <Svg viewBox="0 0 100 100" width="100%" height="100%">
            <Path
              d={CORNER_BRACKETS}
              fill="none"
              stroke={colors.accent}
              strokeWidth={1.2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      <Text align="center">{t('capture.framingHint')}</Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: { flex: 1, gap: SPACING.md, padding: SPACING.sm },
  camera: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  // On iOS an `Svg` ignores `pointerEvents`, so a view applies it.
  guide: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
