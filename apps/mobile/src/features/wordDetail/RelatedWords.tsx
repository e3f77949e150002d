import { getWordRelations } from '@word-finder/engine/search';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dictionary } from '../../services/dictionaries';
import { useRuleSet } from '../../state/dictionaries';
import { useLexicon } from '../../state/lexicon';
import { useSettings } from '../../state/settings';
import { Chip } from '../../ui/controls/Chip';
import { ChipGroup } from '../../ui/controls/ChipGroup';
import { SectionLabel } from '../../ui/layout/Section';
import { Column } from '../../ui/layout/Stack';

interface RelatedWordsProps {
  word: string;
  dictionary: Dictionary;
  onSelectWord(word: string): void;
}

interface WordLink {
  word: string;
  label: string;
}

const MAX_WORD_COUNT = 12;

function createLinks(words: readonly string[]): WordLink[] {
  return words.slice(0, MAX_WORD_COUNT).map((word) => ({ word, label: word }));
}

export function RelatedWords({ word, dictionary, onSelectWord }: RelatedWordsProps): ReactNode {
  const { t } = useTranslation();
  const { data: lexicon } = useLexicon(dictionary);
  const ruleSet = useRuleSet(dictionary.language);
  const { showsOffensiveWords } = useSettings();
  const relations = useMemo(
    () =>
      lexicon &&
      getWordRelations(lexicon, ruleSet, word, { includesOffensive: showsOffensiveWords }),
    [lexicon, ruleSet, word, showsOffensiveWords],
  );

  if (relations === undefined) {
    return null;
  }

  const hookLinks = [
    ...relations.frontHooks.map((tile) => ({ word: tile + word, label: `${tile} +` })),
    ...relations.backHooks.map((tile) => ({ word: word + tile, label: `+ ${tile}` })),
  ];
  const groups = [
    { title: t('wordDetail.hooks'), links: hookLinks },
    { title: t('wordDetail.longerWords'), links: createLinks(relations.longerWords) },
    { title: t('wordDetail.anagrams'), links: createLinks(relations.anagrams) },
  ];

  return groups
    .filter(({ links }) => links.length > 0)
    .map(({ title, links }) => (
      <Column key={title} gap="xs">
        <SectionLabel>{title}</SectionLabel>
        <ChipGroup layout="scroll" scrollResetKey={word}>
          {links.map((link) => (
            <Chip
              key={link.label}
              label={link.label}
              accessibilityLabel={
                link.label === link.word ? undefined : `${link.label} ${link.word}`
              }
              onPress={() => onSelectWord(link.word)}
            />
          ))}
        </ChipGroup>
      </Column>
    ));
}
