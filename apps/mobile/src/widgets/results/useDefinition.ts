import { useQuery } from '@tanstack/react-query';
import type { Definition } from '@word-finder/engine/definitions';
import type { LanguageCode } from '@word-finder/engine/rules';

import { useServices } from '../../state/services';

/** Returns the definition of `word`, `null` if it has none, or `undefined` while it is read. */
export function useDefinition(word: string, language: LanguageCode): Definition | null | undefined {
  const { definitions } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['definition', language, word],
    queryFn: () => definitions.lookupDefinition(word, language),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  });

  return isError ? null : data;
}
