import { LANGUAGES, MAX_WORD_LENGTH } from '@word-finder/engine/rules';
import type { InputNotice } from '@word-finder/engine/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDictionary } from '../../state/dictionaries';
import { Chip } from '../../ui/controls/Chip';
import { ChipGroup } from '../../ui/controls/ChipGroup';
import { TextField, type TextFieldProps } from '../../ui/controls/TextField';
import { Notice } from '../../ui/feedback/Notice';
import { MicButton } from '../voice/MicButton';
import { LetterKeys } from './LetterKeys';

interface LetterFieldProps extends Omit<TextFieldProps, 'actions' | 'content'> {
  /** Decides how speech becomes text. `pattern` also adds the wildcard keys. */
  field: 'letters' | 'pattern' | 'word';
  isInSheet?: boolean;
  notices?: readonly InputNotice[];
  /** Further chips after the keys. */
  children?: ReactNode;
}

/** A text field for letters of the active dictionary, with its extra keys and voice entry. */
export function LetterField({
  field,
  isInSheet,
  notices = [],
  children,
  ...fieldProps
}: LetterFieldProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const { value, onChangeText } = fieldProps;
  const isPattern = field === 'pattern';
  const hasKeys = isPattern || LANGUAGES[language].extraLetters.length > 0;

  function appendText(text: string): void {
    onChangeText(value + text);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        actions={
          <MicButton
            field={field}
            language={language}
            isInSheet={isInSheet}
            onText={onChangeText}
          />
        }
      />
      {hasKeys && (
        <ChipGroup layout="scroll">
          {isPattern && <Chip label={t('input.anyLetterKey')} onPress={() => appendText('?')} />}
          {isPattern && <Chip label={t('input.anyRunKey')} onPress={() => appendText('*')} />}
          {children}
          <LetterKeys language={language} onPress={appendText} />
        </ChipGroup>
      )}
      {notices.map((notice) => (
        <Notice key={notice} message={t(`input.notices.${notice}`, { limit: MAX_WORD_LENGTH })} />
      ))}
    </>
  );
}
