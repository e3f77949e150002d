import type { LanguageCode } from './languages';
import type { RuleSetId } from './layouts';

export interface TileSet {
  blankCount: number;
  /** Maps a point value to the count of each tile that has that value. */
  countsByValue: Record<number, Record<string, number>>;
}

type TileSetsByRuleSet = { classic: TileSet } & Partial<Record<RuleSetId, TileSet>>;

export const TILE_SETS: Record<LanguageCode, TileSetsByRuleSet> = {
  en: {
    classic: {
      blankCount: 2,
      countsByValue: {
        1: { A: 9, E: 12, I: 9, L: 4, N: 6, O: 8, R: 6, S: 4, T: 6, U: 4 },
        2: { D: 4, G: 3 },
        3: { B: 2, C: 2, M: 2, P: 2 },
        4: { F: 2, H: 2, V: 2, W: 2, Y: 2 },
        5: { K: 1 },
        8: { J: 1, X: 1 },
        10: { Q: 1, Z: 1 },
      },
    },
    friends: {
      blankCount: 2,
      countsByValue: {
        1: { A: 9, E: 13, I: 8, O: 8, R: 6, S: 5, T: 7 },
        2: { D: 5, L: 4, N: 5, U: 4 },
        3: { G: 3, H: 4, Y: 2 },
        4: { B: 2, C: 2, F: 2, M: 2, P: 2, W: 2 },
        5: { K: 1, V: 2 },
        8: { X: 1 },
        10: { J: 1, Q: 1, Z: 1 },
      },
    },
    feud: {
      blankCount: 2,
      countsByValue: {
        1: { A: 10, E: 12, I: 9, L: 4, N: 6, O: 7, R: 6, S: 5, T: 7 },
        2: { D: 5, U: 4 },
        3: { G: 3, M: 2 },
        4: { B: 2, C: 2, F: 2, H: 3, P: 2, V: 2, W: 2, Y: 2 },
        5: { K: 1 },
        8: { X: 1 },
        10: { J: 1, Q: 1, Z: 1 },
      },
    },
    cross: {
      blankCount: 3,
      countsByValue: {
        1: { A: 9, E: 12, I: 8, N: 5, O: 8, R: 6, S: 5, T: 6 },
        2: { D: 4, L: 4, U: 3 },
        3: { C: 2, H: 3, M: 2, P: 2 },
        4: { B: 2, F: 2, G: 3, Y: 2 },
        5: { W: 2 },
        6: { K: 1, V: 2 },
        8: { X: 1 },
        10: { J: 1, Q: 1, Z: 1 },
      },
    },
  },
  es: {
    classic: {
      blankCount: 2,
      countsByValue: {
        1: { A: 12, E: 12, I: 6, L: 4, N: 5, O: 9, R: 5, S: 6, T: 4, U: 5 },
        2: { D: 5, G: 2 },
        3: { B: 2, C: 4, M: 2, P: 2 },
        4: { F: 1, H: 2, V: 1, Y: 1 },
        5: { CH: 1, Q: 1 },
        8: { J: 1, LL: 1, RR: 1, X: 1, Ñ: 1 },
        10: { Z: 1 },
      },
    },
    feud: {
      blankCount: 2,
      countsByValue: {
        1: { A: 13, E: 13, I: 6, L: 4, N: 6, O: 9, R: 5, S: 7, U: 5 },
        2: { D: 5, T: 4 },
        3: { B: 2, C: 4, G: 2, M: 2, P: 2 },
        4: { F: 1, H: 2, V: 1 },
        5: { CH: 1, Q: 1, Y: 1 },
        8: { J: 1, LL: 1, RR: 1, X: 1, Ñ: 1 },
        10: { Z: 1 },
      },
    },
  },
  fr: {
    classic: {
      blankCount: 2,
      countsByValue: {
        1: { A: 9, E: 15, I: 8, L: 5, N: 6, O: 6, R: 6, S: 6, T: 6, U: 6 },
        2: { D: 3, G: 2, M: 3 },
        3: { B: 2, C: 2, P: 2 },
        4: { F: 2, H: 2, V: 2 },
        8: { J: 1, Q: 1 },
        10: { K: 1, W: 1, X: 1, Y: 1, Z: 1 },
      },
    },
    feud: {
      blankCount: 2,
      countsByValue: {
        1: { A: 10, E: 14, I: 9, N: 6, O: 6, R: 6, S: 6, T: 6, U: 6 },
        2: { D: 3, G: 3, L: 5, M: 3 },
        3: { B: 2, C: 2, P: 2 },
        4: { F: 2, H: 2 },
        5: { V: 2 },
        8: { J: 1, Q: 1 },
        10: { K: 1, W: 1, X: 1, Y: 1, Z: 1 },
      },
    },
  },
  de: {
    classic: {
      blankCount: 2,
      countsByValue: {
        1: { A: 5, D: 4, E: 15, I: 6, N: 9, R: 6, S: 7, T: 6, U: 6 },
        2: { G: 3, H: 4, L: 3, O: 3 },
        3: { B: 2, M: 4, W: 1, Z: 1 },
        4: { C: 2, F: 2, K: 2, P: 1 },
        6: { J: 1, V: 1, Ä: 1, Ü: 1 },
        8: { X: 1, Ö: 1 },
        10: { Q: 1, Y: 1 },
      },
    },
    feud: {
      blankCount: 2,
      countsByValue: {
        1: { A: 5, D: 5, E: 14, I: 6, N: 9, R: 6, S: 7, T: 6, U: 6 },
        2: { G: 3, H: 4, L: 3, O: 3 },
        3: { B: 2, M: 4, W: 1, Z: 1 },
        4: { C: 2, F: 2, K: 2 },
        5: { P: 1 },
        6: { J: 1, V: 1, Ä: 1, Ü: 1 },
        8: { X: 1, Ö: 1 },
        10: { Q: 1, Y: 1 },
      },
    },
  },
  it: {
    classic: {
      blankCount: 2,
      countsByValue: {
        1: { A: 14, E: 11, I: 12, O: 15 },
        2: { C: 6, R: 6, S: 6, T: 6 },
        3: { L: 5, M: 5, N: 5, U: 5 },
        5: { B: 3, D: 3, F: 3, P: 3, V: 3 },
        8: { G: 2, H: 2, Z: 2 },
        10: { Q: 1 },
      },
    },
  },
  pt: {
    classic: {
      blankCount: 3,
      countsByValue: {
        1: { A: 14, E: 11, I: 10, M: 6, O: 10, R: 6, S: 8, T: 5, U: 7 },
        2: { C: 4, D: 5, L: 5, P: 4 },
        3: { B: 3, N: 4, Ç: 2 },
        4: { F: 2, G: 2, H: 2, V: 2 },
        5: { J: 2 },
        6: { Q: 1 },
        8: { X: 1, Z: 1 },
      },
    },
    feud: {
      blankCount: 2,
      countsByValue: {
        1: { A: 12, E: 10, I: 9, M: 5, O: 9, R: 5 },
        2: { C: 3, D: 4, L: 4, P: 3, S: 7, T: 4, U: 6 },
        3: { N: 3, Ç: 2 },
        4: { B: 3, G: 2, H: 2, V: 2 },
        5: { F: 2 },
        6: { J: 2 },
        8: { Q: 1 },
        10: { X: 1, Z: 1 },
      },
    },
  },
  ro: {
    classic: {
      blankCount: 2,
      countsByValue: {
        1: { A: 11, C: 5, E: 9, I: 10, L: 4, N: 6, O: 5, R: 7, S: 5, T: 7, U: 6 },
        2: { D: 4, P: 4 },
        4: { M: 3 },
        8: { F: 2, V: 2 },
        9: { B: 2, G: 2 },
        10: { H: 1, J: 1, X: 1, Z: 1 },
      },
    },
  },
  nl: {
    classic: {
      blankCount: 2,
      countsByValue: {
        1: { A: 6, E: 18, I: 4, N: 10, O: 6 },
        2: { D: 5, R: 5, S: 5, T: 5 },
        3: { B: 2, G: 3, K: 3, L: 3, M: 3, P: 2 },
        4: { F: 2, H: 2, J: 2, U: 3, V: 2, Z: 2 },
        5: { C: 2, W: 2 },
        8: { X: 1, Y: 1 },
        10: { Q: 1 },
      },
    },
    feud: {
      blankCount: 2,
      countsByValue: {
        1: { A: 7, E: 18, N: 11, O: 6 },
        2: { D: 5, I: 4, R: 5, S: 5, T: 5, U: 3 },
        3: { G: 3, K: 3, L: 3, M: 3 },
        4: { B: 2, F: 2, H: 2, J: 2, P: 2, V: 2 },
        5: { C: 2, W: 2, Z: 2 },
        8: { X: 1, Y: 1 },
        10: { Q: 1 },
      },
    },
  },
  no: {
    classic: {
      blankCount: 2,
      countsByValue: {
        1: { A: 7, D: 5, E: 9, I: 5, L: 5, N: 6, R: 6, S: 6, T: 6 },
        2: { F: 4, G: 4, K: 4, M: 3, O: 4 },
        3: { H: 3 },
        4: { B: 3, J: 2, P: 2, U: 3, V: 3, Å: 2 },
        5: { Ø: 2 },
        6: { Y: 1, Æ: 1 },
        8: { W: 1 },
        10: { C: 1 },
      },
    },
    feud: {
      blankCount: 2,
      countsByValue: {
        1: { A: 7, D: 5, E: 9, N: 6, R: 7, S: 7, T: 7 },
        2: { F: 4, I: 6, L: 5, M: 3 },
        3: { H: 3, K: 4, O: 4 },
        4: { B: 3, G: 4, J: 2, P: 2, U: 3, Å: 2, Ø: 2 },
        5: { V: 3 },
        8: { Y: 1, Æ: 1 },
        10: { C: 1, W: 1 },
      },
    },
  },
  sv: {
    classic: {
      blankCount: 2,
      countsByValue: {
        1: { A: 8, D: 5, E: 7, I: 5, L: 5, N: 6, R: 8, S: 8, T: 8 },
        2: { G: 3, H: 2, K: 3, M: 3, O: 5 },
        3: { F: 2, V: 2, Ä: 2 },
        4: { B: 2, P: 2, U: 3, Å: 2, Ö: 2 },
        7: { J: 1, Y: 1 },
        8: { C: 1, X: 1 },
        10: { Z: 1 },
      },
    },
    feud: {
      blankCount: 2,
      countsByValue: {
        1: { A: 9, D: 5, E: 8, I: 5, N: 6, R: 8, S: 8, T: 9 },
        2: { G: 3, L: 5, O: 6 },
        3: { B: 2, F: 2, H: 2, K: 3, M: 3, V: 2 },
        4: { P: 2, U: 3, Ä: 2, Å: 2, Ö: 2 },
        7: { J: 1, Y: 1 },
        8: { C: 1, X: 1, Z: 1 },
      },
    },
  },
  da: {
    classic: {
      blankCount: 2,
      countsByValue: {
        1: { A: 7, E: 9, N: 6, R: 6 },
        2: { D: 5, L: 5, O: 5, S: 5, T: 5 },
        3: { B: 4, F: 3, G: 3, I: 4, K: 4, M: 3, U: 3, V: 3 },
        4: { H: 2, J: 2, P: 2, Y: 2, Å: 2, Æ: 2, Ø: 2 },
        8: { C: 2, X: 1, Z: 1 },
      },
    },
    feud: {
      blankCount: 2,
      countsByValue: {
        1: { A: 7, E: 9, N: 7, R: 7 },
        2: { D: 5, L: 5, O: 5, S: 6, T: 6 },
        3: { B: 4, F: 3, G: 3, I: 4, K: 4, U: 3 },
        4: { H: 2, J: 2, M: 3, P: 2, V: 3, Y: 2, Å: 2, Æ: 2, Ø: 2 },
        8: { C: 2, X: 1 },
        9: { Z: 1 },
      },
    },
  },
};
