import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenWordDetail } from '../../navigation/useOpenWordDetail';
import { useDictionary } from '../../state/dictionaries';
import { Chip } from '../../ui/controls/Chip';
import { ChipGroup } from '../../ui/controls/ChipGroup';
import { useAnnouncement } from '../../ui/feedback/useAnnouncement';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { groupByPrefix, type PrefixGroup } from './groupByPrefix';

/** Counts the words by their first two letters. A tap reveals the next word of that group. */
export function WordStarts({ words }: { words: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const openWordDetail = useOpenWordDetail();
  const [revealedWords, setRevealedWords] = useState<string[]>([]);
  useAnnouncement(revealedWords[0] ?? null);

  function revealNextWord(group: PrefixGroup): void {
    const nextWord = group.words.find((word) => !revealedWords.includes(word));
    if (nextWord !== undefined) {
      setRevealedWords([nextWord, ...revealedWords]);
    }
  }

  function renderGroup(group: PrefixGroup): ReactNode[] {
    return [
      <Chip
        key={group.prefix}
        label={`${group.prefix} × ${group.words.length}`}
        onPress={() => revealNextWord(group)}
      />,
      ...group.words
        .filter((word) => revealedWords.includes(word))
        .map((word) => (
          <Chip key={word} isTonal label={word} onPress={() => openWordDetail({ word })} />
        )),
    ];
  }

  return (
    <Section title={t('honeycomb.wordStarts')}>
      <Text variant="caption" color="textMuted">
        {t('honeycomb.revealHint')}
      </Text>
      <ChipGroup>{groupByPrefix(words, 2, language).flatMap(renderGroup)}</ChipGroup>
    </Section>
  );
}
