import { findBoardProblems, findUnknownWords, type Square } from '@word-finder/engine/board';
import { parseRack, type RuleSet } from '@word-finder/engine/rules';
import { useTranslation } from 'react-i18next';

import type { Game } from '../../../database/games';
import { useDictionary } from '../../../state/dictionaries';
import { useLexicon } from '../../../state/lexicon';
import { getGameRackFormat } from '../gameRules';

interface BoardWarning {
  message: string;
  squares: Square[];
}

const MAX_LISTED_WORD_COUNT = 5;

/** Returns what looks wrong on the board. No warning prevents a search. */
export function useBoardWarnings({ grid, rack }: Game, ruleSet: RuleSet): BoardWarning[] {
  const { t } = useTranslation();
  const { data: lexicon } = useLexicon(useDictionary());
  const unknownWords = lexicon ? findUnknownWords(grid, lexicon) : [];
  const { tiles } = parseRack(rack, getGameRackFormat(ruleSet));

  const warnings: BoardWarning[] = findBoardProblems(grid, ruleSet, tiles).map((problem) => ({
    message: t(`editor.problems.${problem.code}`, {
      tiles: 'tiles' in problem ? problem.tiles.join(' ') : '',
    }),
    squares: 'squares' in problem ? problem.squares : [],
  }));

  if (unknownWords.length > 0) {
    const listedWords = unknownWords.slice(0, MAX_LISTED_WORD_COUNT).map(({ word }) => word);
    const ellipsis = unknownWords.length > MAX_LISTED_WORD_COUNT ? '…' : '';
    warnings.unshift({
      message: t('editor.unknownWords', { words: listedWords.join(', ') + ellipsis }),
      squares: unknownWords.flatMap(({ squares }) => squares),
    });
  }
  return warnings;
}
