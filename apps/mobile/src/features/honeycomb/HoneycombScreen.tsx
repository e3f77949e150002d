import {
  findHoneycombWords,
  findPangramWords,
  HONEYCOMB_LETTER_COUNT,
  type HoneycombQuery,
} from '@word-finder/engine/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ScreenProps } from '../../navigation/routes';
import { useDictionary } from '../../state/dictionaries';
import { useRecordQuery } from '../../state/useRecordQuery';
import { useSearch, type SearchContext } from '../../state/useSearch';
import { Notice } from '../../ui/feedback/Notice';
import { PinnedArea } from '../../ui/layout/PinnedArea';
import { Screen } from '../../ui/layout/Screen';
import { SearchResults } from '../../widgets/results/SearchResults';
import { ToolIntro } from '../../widgets/results/ToolIntro';
import { HintModeControl } from './HintModeControl';
import { PuzzleInput } from './PuzzleInput';
import { parsePuzzleLetters } from './puzzleLetters';
import { PuzzleResults } from './PuzzleResults';

const SEARCHES = {
  honeycomb: ({ lexicon, options }: SearchContext, puzzle: HoneycombQuery) =>
    findHoneycombWords(lexicon, puzzle, options),
  pangram: ({ lexicon, options }: SearchContext, puzzle: HoneycombQuery) =>
    findPangramWords(lexicon, puzzle, options),
};

/** Serves Honeycomb and Pangram, which differ in their cell shape, word order and texts. */
export function HoneycombScreen({
  route: { name: tool, params },
}: ScreenProps<'honeycomb' | 'pangram'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useDictionary();
  const [text, setText] = useState(params?.text ?? '');
  const { letters, notice } = useMemo(() => parsePuzzleLetters(text, language), [text, language]);
  const puzzle = useMemo(
    () =>
      letters.length === HONEYCOMB_LETTER_COUNT ? { letters, centerLetter: letters[0] } : null,
    [letters],
  );
  const search = useSearch(puzzle, SEARCHES[tool]);
  useRecordQuery(tool, puzzle && { text: letters.join(''), options: {} });

  function handleChangeText(newText: string): void {
    setText(newText);
    // The cells and the keyboard together leave no room for the results.
    if (parsePuzzleLetters(newText, language).letters.length === HONEYCOMB_LETTER_COUNT) {
      Keyboard.dismiss();
    }
  }

  return (
    <Screen>
      <PinnedArea>
        <PuzzleInput
          letters={letters}
          shape={tool === 'honeycomb' ? 'hexagon' : 'circle'}
          autoFocus={!params}
          onChangeText={handleChangeText}
        />
        {notice && (
          <Notice message={t(`input.notices.${notice}`, { limit: HONEYCOMB_LETTER_COUNT })} />
        )}
      </PinnedArea>
      <SearchResults
        search={search}
        idleState={
          <>
            {tool === 'honeycomb' && <HintModeControl />}
            <ToolIntro tool={tool} onSelectExample={handleChangeText} />
          </>
        }
      >
        {(result) => (
          <PuzzleResults
            key={letters.join('')}
            result={result}
            offersHints={tool === 'honeycomb'}
          />
        )}
      </SearchResults>
    </Screen>
  );
}
