import { isSolved, MAX_ROW_COUNT, WORD_LENGTH } from '@word-finder/engine/daily';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useDictionary } from '../../state/dictionaries';
import { useServices } from '../../state/services';
import { ChipGroup } from '../../ui/controls/ChipGroup';
import { CoveredInput } from '../../ui/controls/CoveredInput';
import { IconButton } from '../../ui/controls/IconButton';
import { Column, Row } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { LetterKeys } from '../../widgets/input/LetterKeys';
import { MicButton } from '../../widgets/voice/MicButton';
import { ClueCell, EmptyCell } from './ClueCell';
import { joinLetters, NEXT_COLOURS } from './guessRows';
import type { DailySessionState } from './useDailySession';

export function GuessGrid({ session }: { session: DailySessionState }): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const { language } = useDictionary();
  const [isFocused, setIsFocused] = useState(false);
  const { rows, completeRows } = session;
  const text = joinLetters(rows);
  const visibleRowCount = isSolved(rows)
    ? rows.length
    : Math.min(completeRows.length + 1, MAX_ROW_COUNT);

  function renderCell(rowIndex: number, letterIndex: number): ReactNode {
    const textIndex = rowIndex * WORD_LENGTH + letterIndex;
    if (textIndex >= text.length) {
      return <EmptyCell key={letterIndex} hasCursor={isFocused && textIndex === text.length} />;
    }

    const letter = text[textIndex];
    const colour = rows[rowIndex].colours[letterIndex];
    const cellName = t('dailyFive.cell', {
      letter,
      guess: rowIndex + 1,
      position: letterIndex + 1,
    });

    function cycleColour(): void {
      device.triggerHaptic();
      AccessibilityInfo.announceForAccessibility(
        `${cellName}, ${t(`dailyFive.clues.${NEXT_COLOURS[colour]}`)}`,
      );
      session.setColour({ rowIndex, letterIndex }, NEXT_COLOURS[colour]);
    }

    return (
      <ClueCell
        key={letterIndex}
        letter={letter}
        colour={colour}
        label={`${cellName}, ${t(`dailyFive.clues.${colour}`)}`}
        onPress={cycleColour}
      />
    );
  }

  return (
    <Column gap="sm">
      <CoveredInput
        label={t('dailyFive.guesses')}
        value={text}
        coverColor="background"
        autoFocus={text === ''}
        onChangeText={session.setText}
        onFocusChange={setIsFocused}
      >
        <View style={styles.grid}>
          {Array.from({ length: visibleRowCount }, (_, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {Array.from({ length: WORD_LENGTH }, (_, letterIndex) =>
                renderCell(rowIndex, letterIndex),
              )}
            </View>
          ))}
        </View>
      </CoveredInput>
      <Column>
        <Row gap="sm">
          <IconButton
            icon={Undo}
            label={t('dailyFive.undoRow')}
            isDisabled={rows.length === 0}
            onPress={() => session.setRows(rows.slice(0, -1))}
          />
          <Column fills>
            <Text variant="caption" color="textMuted" align="center">
              {text === '' ? t('dailyFive.typeHint') : t('dailyFive.colourHint')}
              {'\n'}
              {t('dailyFive.guessNumber', { guess: visibleRowCount, total: MAX_ROW_COUNT })}
            </Text>
          </Column>
          <MicButton field="word" language={language} onText={session.addGuess} />
        </Row>
        <ChipGroup layout="center">
          <LetterKeys language={language} onPress={(letter) => session.setText(text + letter)} />
        </ChipGroup>
      </Column>
    </Column>
  );
}

const CELL_GAP = 6;

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', justifyContent: 'center', gap: CELL_GAP, pointerEvents: 'box-none' },
});
