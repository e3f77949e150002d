import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputInstance } from 'react-native';

import { CoveredInput } from '../controls/CoveredInput';
import { IconButton } from '../controls/IconButton';
import { InputFrame } from '../controls/InputFrame';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/tokens';
import type { TileFace } from './Tile';
import { TileRow, type TileAction } from './TileRow';
import { TILE_GAP } from './tileSize';

interface TileInputProps {
  label: string;
  placeholder: string;
  value: string;
  /** The tiles that represent `value`. */
  tiles: readonly (TileFace & { action?: TileAction })[];
  autoFocus?: boolean;
  /** Keys at the start of the row below the tiles. */
  keys?: ReactNode;
  /** Controls that stand before the clear button. */
  actions?: ReactNode;
  onChangeText(text: string): void;
}

/** A text input whose content is drawn as tiles. */
export function TileInput({
  placeholder,
  tiles,
  keys,
  actions,
  ...inputProps
}: TileInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <InputFrame isFocused={isFocused}>
      <View style={styles.content}>
        <CoveredInput
          {...inputProps}
          ref={inputRef}
          coverColor="surface"
          onFocusChange={setIsFocused}
        >
          <View style={styles.tiles}>
            <TileRow tiles={tiles}>
              {isFocused && <View style={styles.caret} />}
              {tiles.length === 0 && (
                <View aria-hidden style={styles.placeholder}>
                  <Text color="textMuted">{placeholder}</Text>
                </View>
              )}
            </TileRow>
          </View>
        </CoveredInput>
        <View style={styles.controls}>
          <View style={styles.keys}>{keys}</View>
          {actions}
          {tiles.length > 0 && (
            <IconButton icon={X} label={t('common.clear')} onPress={clearText} />
          )}
        </View>
      </View>
    </InputFrame>
  );
}

const CARET_WIDTH = 2;

const useStyles = createStyles((colors) => ({
  content: { gap: SPACING.sm, padding: SPACING.md, paddingBottom: SPACING.sm },
  tiles: { justifyContent: 'center', minHeight: 50, pointerEvents: 'box-none' },
  // The negative margin cancels the caret's width and gap, so that it never wraps.
  caret: {
    width: CARET_WIDTH,
    height: 28,
    marginRight: -(CARET_WIDTH + TILE_GAP),
    borderRadius: 1,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
  placeholder: { flex: 1, paddingLeft: 6, pointerEvents: 'none' },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  keys: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
}));
