import { useQuery } from '@tanstack/react-query';
import {
  rankGuessesByCoverage,
  rankGuessesByEntropy,
  type DailyPuzzle,
  type Suggestion,
} from '@word-finder/engine/daily';
import { useMemo } from 'react';

import { runInSteps } from '../../services/runInSteps';
import { useSettings } from '../../state/settings';

/** Returns the suggestions of the chosen ranking, or `undefined` while they are computed. */
export function useSuggestions(puzzle: DailyPuzzle): Suggestion[] | undefined {
  const { dictionaryId, dailyRanking, isDailyHardMode } = useSettings();
  const usesEntropy = dailyRanking === 'entropy';
  const coverageSuggestions = useMemo(
    () => (usesEntropy ? undefined : rankGuessesByCoverage(puzzle)),
    [usesEntropy, puzzle],
  );
  const { data: entropySuggestions } = useQuery({
    queryKey: [
      'entropySuggestions',
      dictionaryId,
      puzzle.rows,
      puzzle.includesOffensive,
      isDailyHardMode,
    ],
    queryFn: ({ signal }) =>
      runInSteps(rankGuessesByEntropy(puzzle, { isHardMode: isDailyHardMode }), { signal }),
    enabled: usesEntropy,
    networkMode: 'always',
    staleTime: Infinity,
  });

  return usesEntropy ? entropySuggestions : coverageSuggestions;
}
