import type { Balance, ParseResponse, ScanResponse } from '@word-finder/contract';
import { parseGrid } from '@word-finder/engine/board';

import type { CoachApi } from '../src/services/coachApi';
import { createBalance } from './billing.fake';

/** CAT across the center. */
const DEFAULT_ROWS = ['', '', '', '', '', '', '', '.......CAT'];

export const PARSE_RESPONSE: ParseResponse = {
  startsWith: '',
  minLen: 2,
  maxLen: 15,
  pattern: '*ing',
  mustContain: 'k',
  filters: [
    { type: 'endsWith', alternatives: ['ING'] },
    { type: 'contains', letters: 'K' },
  ],
  unrecognizedWords: [],
};

/** Returns a fully confident reading of `rows`, which are in the format of `parseGrid`. */
export function createScanResponse(rows = DEFAULT_ROWS): ScanResponse {
  const grid = parseGrid(rows).map((cells) => [...cells]);

  return {
    grid,
    confidence: 1,
    cellConfidences: grid.map((cells) => cells.map(() => 1)),
    corners: [
      { x: 0, y: 0 },
      { x: 1, y: 0 },
      { x: 1, y: 1 },
      { x: 0, y: 1 },
    ],
    rack: null,
    layout: null,
    usedCredit: 'free',
    balance: createBalance({ freeScanAvailable: false }),
  };
}

/** A `CoachApi` with canned answers. A scan uses the free scan of `balance`, in place. */
export function createFakeCoachApi(balance: Balance): CoachApi {
  return {
    async scanBoard() {
      balance.freeScanAvailable = false;
      return { ...createScanResponse(), balance };
    },
    cancelScan: async () => ({ outcome: 'cancelled', balance }),
    parseRequest: async () => PARSE_RESPONSE,
  };
}
