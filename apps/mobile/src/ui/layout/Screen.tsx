import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { useBottomSpacing } from './useBottomSpacing';

interface ScreenProps {
  /** Without a navigation header, the screen applies the top inset itself. */
  hasHeader?: boolean;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The root of every screen: a centered column that ends at the keyboard. It has no padding. */
export function Screen({ hasHeader = true, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { bottomPadding, keyboardOverlap } = useBottomSpacing();
  const insetStyle = {
    paddingTop: hasHeader ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-keyboardOverlap}
      style={[styles.screen, insetStyle]}
    >
      <View style={styles.column}>
        {children}
        {footer && <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
