import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDictionary } from '../../state/dictionaries';
import { Card } from '../../ui/layout/Card';
import { Section } from '../../ui/layout/Section';
import { Column } from '../../ui/layout/Stack';
import { Text } from '../../ui/Text';
import { groupByPrefix, type PrefixGroup } from './groupByPrefix';

/** Up to 13 columns share the width. A screen reader gets each row as a sentence. */
const MAX_FONT_SCALE = 1.2;

function GridCell({
  text,
  isHeader = false,
}: {
  text: string | number;
  isHeader?: boolean;
}): ReactNode {
  return (
    <Column fills>
      <Text
        variant={isHeader ? 'captionStrong' : 'caption'}
        color={isHeader ? 'primary' : 'text'}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </Column>
  );
}

/** Counts the words by first letter and length. */
export function LengthGrid({ words }: { words: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const lengths = [...new Set(words.map((word) => word.length))].sort(
    (first, second) => first - second,
  );

  function renderRow(group: PrefixGroup): ReactNode {
    const cells = lengths.map((length) => ({
      length,
      count: group.words.filter((word) => word.length === length).length,
    }));
    const descriptions = cells
      .filter(({ count }) => count > 0)
      .map(
        ({ length, count }) =>
          `${t('common.letters', { count: length })}: ${t('common.words', { count })}`,
      );

    return (
      <View
        key={group.prefix}
        accessible
        role="img"
        aria-label={`${group.prefix}. ${descriptions.join(', ')}`}
        style={styles.row}
      >
        <GridCell text={group.prefix} isHeader />
        {cells.map(({ length, count }) => (
          <GridCell key={length} text={count || '·'} />
        ))}
      </View>
    );
  }

  return (
    <Section title={t('honeycomb.lengthGrid')}>
      <Card>
        <View aria-hidden style={styles.row}>
          <GridCell text="" />
          {lengths.map((length) => (
            <GridCell key={length} text={length} isHeader />
          ))}
        </View>
        {groupByPrefix(words, 1, language).map(renderRow)}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
