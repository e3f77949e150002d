import {
  queryOptions,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { loadLexicon, type Lexicon } from '@word-finder/engine/lexicon';

import { readLexiconFile, type Dictionary } from '../services/dictionaries';
import type { Services } from '../services/services';
import { useServices } from './services';

async function readLexicon(services: Services, dictionary: Dictionary): Promise<Lexicon> {
  try {
    return loadLexicon(await readLexiconFile(services, dictionary));
  } catch (cause) {
    const error = new Error(`Cannot load dictionary "${dictionary.id}": ${String(cause)}`, {
      cause,
    });
    services.crashReporter.reportError(error);
    throw error;
  }
}

/**
 * A lexicon leaves memory with its last observer. Home observes the active dictionary, and the
 * screens above it observe at most one other, which limits memory to two lexicons.
 */
export function getLexiconQuery(
  services: Services,
  dictionary: Dictionary,
): UseQueryOptions<Lexicon> {
  return queryOptions<Lexicon>({
    queryKey: ['lexicon', dictionary.id],
    queryFn: () => readLexicon(services, dictionary),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}

export function useLexicon(dictionary: Dictionary): UseQueryResult<Lexicon> {
  return useQuery(getLexiconQuery(useServices(), dictionary));
}
