import type { Definition } from '@word-finder/engine/definitions';
import type { LanguageCode } from '@word-finder/engine/rules';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../ui/Text';
import { useDefinition } from './useDefinition';

export function formatGloss({ gloss, baseWord }: Definition, t: TFunction): string {
  return baseWord === null ? gloss : t('definitions.formOf', { baseWord, gloss });
}

/** The full definition of `word`. It renders nothing if there is none. */
export function Meaning({ word, language }: { word: string; language: LanguageCode }): ReactNode {
  const { t } = useTranslation();
  const definition = useDefinition(word, language);

  if (!definition) {
    return null;
  }

  const gloss = formatGloss(definition, t);
  return (
    <Text selectable>
      {definition.partOfSpeech && (
        <Text color="textMuted">{`${t(`definitions.partsOfSpeech.${definition.partOfSpeech}`)}  `}</Text>
      )}
      {`${gloss[0].toUpperCase()}${gloss.slice(1)}${gloss.endsWith('…') ? '' : '.'}`}
    </Text>
  );
}
