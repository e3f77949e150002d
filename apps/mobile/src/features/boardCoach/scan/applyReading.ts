import {
  UNCERTAIN_CELL_THRESHOLD,
  type BoardReading,
  type ScanResponse,
} from '@word-finder/contract';
import {
  getCellLetter,
  isBlankCell,
  UNKNOWN_BLANK,
  type Cell,
  type Square,
} from '@word-finder/engine/board';
import {
  formatRack,
  getRuleSetIds,
  LAYOUTS,
  type LanguageCode,
  type Layout,
} from '@word-finder/engine/rules';

import type { BoardScan } from '../../../database/boardScans';
import type { Game } from '../../../database/games';

/** A photo cannot show which letter a blank stands for, so the saved game's knowledge is kept. */
function mergeCell(readCell: Cell, savedCell: Cell): Cell {
  const isSameTile =
    readCell === UNKNOWN_BLANK || getCellLetter(readCell) === getCellLetter(savedCell);
  return isBlankCell(savedCell) && isSameTile ? savedCell : readCell;
}

function getRulesForLayout(
  layout: Layout,
  language: LanguageCode,
): Pick<Game, 'ruleSetId' | 'layout'> {
  const ruleSetId = getRuleSetIds(language).find((id) => LAYOUTS[id].join('') === layout.join(''));
  // Of the four rule sets, only Feud is played on shuffled layouts.
  return ruleSetId ? { ruleSetId, layout: null } : { ruleSetId: 'feud', layout };
}

function findUncertainSquares({ cellConfidences }: BoardReading): Square[] {
  return cellConfidences.flatMap((confidences, row) =>
    confidences.flatMap((confidence, col) =>
      confidence < UNCERTAIN_CELL_THRESHOLD ? [{ row, col }] : [],
    ),
  );
}

/** Returns `scan` with the board of `response`, and a screenshot's rack and rules, ready for review. */
export function applyReading(scan: BoardScan, response: ScanResponse): BoardScan {
  const { game, language } = scan;

  return {
    ...scan,
    game: {
      ...game,
      ...(response.layout && getRulesForLayout(response.layout, language)),
      grid: response.grid.map((cells, row) =>
        cells.map((cell, col) => mergeCell(cell, game.grid[row][col])),
      ),
      rack: response.rack
        ? formatRack(response.rack, { language, joinsDigraphs: true })
        : game.rack,
      scanId: scan.id,
    },
    corners: response.corners,
    uncertainSquares: findUncertainSquares(response),
    usedCredit: response.usedCredit,
    failure: null,
  };
}
