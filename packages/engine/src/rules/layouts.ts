export const BOARD_SIZE = 15;

export const RULE_SET_IDS = ['classic', 'friends', 'feud', 'cross'] as const;

export type RuleSetId = (typeof RULE_SET_IDS)[number];

/**
 * `BOARD_SIZE` rows of `BOARD_SIZE` characters: `d` double letter, `t` triple letter,
 * `D` double word, `T` triple word, `.` no premium.
 */
export type Layout = readonly string[];

export const LAYOUTS: Record<RuleSetId, Layout> = {
  classic: [
    'T..d...T...d..T',
    '.D...t...t...D.',
    '..D...d.d...D..',
    'd..D...d...D..d',
    '....D.....D....',
    '.t...t...t...t.',
    '..d...d.d...d..',
    'T..d...D...d..T',
    '..d...d.d...d..',
    '.t...t...t...t.',
    '....D.....D....',
    'd..D...d...D..d',
    '..D...d.d...D..',
    '.D...t...t...D.',
    'T..d...T...d..T',
  ],
  friends: [
    '...T..t.t..T...',
    '..d..D...D..d..',
    '.d..d.....d..d.',
    'T..t...D...t..T',
    '..d...d.d...d..',
    '.D...t...t...D.',
    't...d.....d...t',
    '...D.......D...',
    't...d.....d...t',
    '.D...t...t...D.',
    '..d...d.d...d..',
    'T..t...D...t..T',
    '.d..d.....d..d.',
    '..d..D...D..d..',
    '...T..t.t..T...',
  ],
  feud: [
    't...T..d..T...t',
    '.d...t...t...d.',
    '..D...d.d...D..',
    '...t...D...t...',
    'T...D.d.d.D...T',
    '.t...t...t...t.',
    '..d.d.....d.d..',
    'd..D.......D..d',
    '..d.d.....d.d..',
    '.t...t...t...t.',
    'T...D.d.d.D...T',
    '...t...D...t...',
    '..D...d.d...D..',
    '.d...t...t...d.',
    't...T..d..T...t',
  ],
  cross: [
    't..T...d...T..t',
    '.D....t.t....D.',
    '....d.....d....',
    'T..d...D...d..T',
    '..d..t...t..d..',
    '....t..d..t....',
    '.t...........t.',
    'd..D.d...d.D..d',
    '.t...........t.',
    '....t..d..t....',
    '..d..t...t..d..',
    'T..d...D...d..T',
    '....d.....d....',
    '.D....t.t....D.',
    't..T...d...T..t',
  ],
};
