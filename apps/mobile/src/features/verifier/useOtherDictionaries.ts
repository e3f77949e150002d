import { useQuery } from '@tanstack/react-query';
import { lookupWordInFile } from '@word-finder/engine/lexicon';
import { foldVerifierWord } from '@word-finder/engine/search';

import { readLexiconFile, type Dictionary } from '../../services/dictionaries';
import type { Services } from '../../services/services';
import { useDictionaries, useDictionary } from '../../state/dictionaries';
import { useServices } from '../../state/services';

interface OtherDictionaries {
  matches: Dictionary[];
  hasUnreadableFile: boolean;
}

const DEBOUNCE_DELAY_MS = 400;

async function containsAllWords(
  services: Services,
  dictionary: Dictionary,
  typedWords: readonly string[],
): Promise<boolean> {
  const foldedWords = typedWords.map((typedWord) =>
    foldVerifierWord(typedWord, dictionary.language),
  );
  if (foldedWords.some(({ problem }) => problem !== null)) {
    return false;
  }
  const file = await readLexiconFile(services, dictionary);
  return foldedWords.every(({ word }) => lookupWordInFile(file, word) !== null);
}

/**
 * Finds the inactive dictionaries that contain all of `typedWords`, each under its own folding.
 * It reads one file at a time and retains none. Returns `undefined` until it finishes.
 */
export function useOtherDictionaries(typedWords: readonly string[]): OtherDictionaries | undefined {
  const services = useServices();
  const activeDictionary = useDictionary();
  const dictionaries = useDictionaries().filter((dictionary) => dictionary !== activeDictionary);

  // A keystroke changes the query key, which aborts `signal`. The initial delay is thus a debounce.
  async function searchDictionaries({
    signal,
  }: {
    signal: AbortSignal;
  }): Promise<OtherDictionaries> {
    const result: OtherDictionaries = { matches: [], hasUnreadableFile: false };
    await new Promise<void>((resolve) => setTimeout(resolve, DEBOUNCE_DELAY_MS));

    for (const dictionary of dictionaries) {
      try {
        if (!signal.aborted && (await containsAllWords(services, dictionary, typedWords))) {
          result.matches.push(dictionary);
        }
      } catch {
        result.hasUnreadableFile = true;
      }
    }
    return result;
  }

  return useQuery({
    queryKey: ['otherDictionaries', typedWords, dictionaries.map(({ id }) => id)],
    queryFn: searchDictionaries,
    networkMode: 'always',
    staleTime: Infinity,
  }).data;
}
