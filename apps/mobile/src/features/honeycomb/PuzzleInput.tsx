import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputInstance } from 'react-native';

import { useDictionary } from '../../state/dictionaries';
import { CoveredInput } from '../../ui/controls/CoveredInput';
import { IconButton } from '../../ui/controls/IconButton';
import { Column, Row } from '../../ui/layout/Stack';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme/tokens';
import { LetterKeys } from '../../widgets/input/LetterKeys';
import { MicButton } from '../../widgets/voice/MicButton';
import { PuzzleCells, type CellShape } from './PuzzleCells';
import { moveToCenter } from './puzzleLetters';

interface PuzzleInputProps {
  letters: readonly string[];
  shape: CellShape;
  autoFocus: boolean;
  onChangeText(text: string): void;
}

export function PuzzleInput({
  letters,
  shape,
  autoFocus,
  onChangeText,
}: PuzzleInputProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const value = letters.join('');

  function clearLetters(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <Row align="flex-end">
      <View style={styles.side}>
        <LetterKeys language={language} onPress={(letter) => onChangeText(value + letter)} />
      </View>
      <Column fills>
        <CoveredInput
          ref={inputRef}
          label={t('honeycomb.letters')}
          value={value}
          coverColor="background"
          autoFocus={autoFocus}
          onChangeText={onChangeText}
          onFocusChange={setIsFocused}
        >
          <PuzzleCells
            letters={letters}
            shape={shape}
            isFocused={isFocused}
            onSelectCenter={(index) => onChangeText(moveToCenter(letters, index).join(''))}
          />
        </CoveredInput>
      </Column>
      <View style={styles.side}>
        {value !== '' && <IconButton icon={X} label={t('common.clear')} onPress={clearLetters} />}
        <MicButton field="letters" language={language} onText={onChangeText} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ side: { width: MIN_TARGET_SIZE, gap: SPACING.sm } });
