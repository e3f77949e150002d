import { parseLetters, parsePattern } from '@word-finder/engine/search';
import { useState, type ReactNode } from 'react';

import { useDictionary } from '../../state/dictionaries';
import { LetterField } from '../input/LetterField';
import { ALTERNATIVE_SEPARATOR } from './describeFilter';

interface FilterTextFieldProps {
  label: string;
  syntax: 'letters' | 'alternatives' | 'pattern';
  initialText: string;
  /** Receives the folded alternatives. The other syntaxes have exactly one. */
  onChange(values: string[]): void;
  onSubmit(): void;
}

type ParsedText = ReturnType<typeof parseLetters>;

export function FilterTextField({
  label,
  syntax,
  initialText,
  onChange,
  onSubmit,
}: FilterTextFieldProps): ReactNode {
  const { language } = useDictionary();
  const [{ letters: text, notices }, setParsedText] = useState<ParsedText>({
    letters: initialText,
    notices: [],
  });

  function parseParts(typedText: string): ParsedText[] {
    if (syntax === 'pattern') {
      const parsedPattern = parsePattern(typedText, language);
      return [{ letters: parsedPattern.pattern, notices: parsedPattern.notices }];
    }
    const parts = syntax === 'alternatives' ? typedText.split(ALTERNATIVE_SEPARATOR) : [typedText];
    return parts.map((part) => parseLetters(part, language));
  }

  function handleChangeText(typedText: string): void {
    const parts = parseParts(typedText);
    const values = parts.map((part) => part.letters);
    setParsedText({
      letters: values.join(ALTERNATIVE_SEPARATOR),
      notices: [...new Set(parts.flatMap((part) => part.notices))],
    });
    onChange(values);
  }

  return (
    <LetterField
      label={label}
      value={text}
      notices={notices}
      field={syntax === 'pattern' ? 'pattern' : 'letters'}
      isInSheet
      autoFocus
      onChangeText={handleChangeText}
      onSubmitEditing={onSubmit}
    />
  );
}
