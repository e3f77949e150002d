import { LANGUAGES, type LanguageCode } from '@word-finder/engine/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../ui/controls/Chip';

interface LetterKeysProps {
  language: LanguageCode;
  onPress(letter: string): void;
}

/** One key for each letter of `language` that a keyboard for another language lacks. */
export function LetterKeys({ language, onPress }: LetterKeysProps): ReactNode {
  const { t } = useTranslation();

  return LANGUAGES[language].extraLetters.map((letter) => (
    <Chip
      key={letter}
      label={letter}
      accessibilityLabel={t('input.addLetter', { letter })}
      onPress={() => onPress(letter)}
    />
  ));
}
