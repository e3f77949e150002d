import {
  CLASSIC,
  createGrid,
  createPosition,
  drawGrid,
  formatWord,
  getScoresByPlay,
} from '../../test/boards';
import { getRuleSet } from '../rules/ruleSets';
import { formatSquare } from './grid';
import { parseGrid } from './gridText';
import { findTopPlays } from './topPlays';

const SPANISH = getRuleSet('classic', 'es');

function findScores(options) {
  return getScoresByPlay(findTopPlays(createPosition(options), Infinity));
}

describe('the opening play', () => {
  test('covers the center square in either direction', () => {
    expect(findScores({ rack: 'AT', words: ['AT'] })).toEqual({
      '8G AT': 4,
      '8H AT': 4,
      'H7 AT': 4,
      'H8 AT': 4,
    });
  });

  test('does not exist for a rack that spells no word', () => {
    expect(findScores({ rack: 'VVWWCCQ', words: ['COW', 'VOW'] })).toEqual({});
  });
});

describe('blanks', () => {
  test('a blank on the board scores 0, also in a grid restored from JSON', () => {
    const grid = JSON.parse(JSON.stringify(createGrid('8H zOO')));

    expect(findScores({ grid, rack: 'S', words: ['ZOO', 'ZOOS'] })).toEqual({ '8H zOOS': 3 });
  });

  test('a blank takes the occurrence of a repeated letter that is off the premium square', () => {
    expect(findScores({ rack: 'KAYA#', words: ['KAYAK'] })).toMatchObject({
      '8D KAYAk': 32,
      '8H kAYAK': 32,
    });
  });

  test('a blank stays in the leave if the rack has the letter', () => {
    const [play] = findTopPlays(createPosition({ rack: '#AT', words: ['AT'] }));

    expect(play.leave).toEqual(['#']);
  });

  test('no play touches a blank whose letter is unknown', () => {
    const grid = drawGrid('H8', 'CA?');

    expect(findScores({ grid, rack: 'S', words: ['AS', 'CATS', 'ST'] })).toEqual({ 'I8 AS': 3 });
  });
});

describe('cross-words', () => {
  test('a single tile that forms two words is listed once', () => {
    const grid = drawGrid(
      'H8',
      `AT
       T.`,
    );

    const plays = findTopPlays(createPosition({ grid, rack: 'O', words: ['AT', 'TO'] }));

    expect(plays.map(({ placements, score }) => [formatSquare(placements[0]), score])).toEqual([
      ['I9', 6],
    ]);
  });

  test('a parallel play requires every cross-word to be valid', () => {
    const options = { grid: createGrid('8H AT'), rack: 'HE' };

    expect(findScores({ ...options, words: ['HE', 'AH'] })).not.toHaveProperty('9H HE');
    expect(findScores({ ...options, words: ['HE', 'AH', 'TE'] })).toHaveProperty('9H HE', 14);
  });

  test('a play can join two words', () => {
    const grid = drawGrid(
      'H8',
      `TOE
       A.A
       B.T`,
    );

    expect(findScores({ grid, rack: 'I', words: ['BIT'] })).toEqual({ '10H BIT': 5 });
  });
});

describe('Spanish digraphs', () => {
  test('a digraph tile takes one square', () => {
    const scores = findScores({ rack: 'CA[RR]O', words: ['CARRO'], ruleSet: SPANISH });

    expect(scores['8H CA[RR]O']).toBe(26);
  });

  test('two single tiles do not replace a digraph', () => {
    expect(findScores({ rack: 'COCHE', words: ['COCHE'], ruleSet: SPANISH })).toEqual({});
  });

  test('a rack tile does not form a digraph with a board tile', () => {
    const grid = createGrid('8H OC');

    expect(findScores({ grid, rack: 'HO', words: ['OCHO'], ruleSet: SPANISH })).toEqual({});
  });

  test('a blank can stand for a digraph', () => {
    const scores = findScores({ rack: 'CO#E', words: ['COCHE'], ruleSet: SPANISH });

    expect(scores['8H CO[ch]E']).toBe(10);
  });
});

describe('offensive words', () => {
  const words = ['CAT', 'SO', 'CATSUP', { word: 'CATS', isOffensive: true }];

  test('are hidden as main words and as cross-words', () => {
    expect(findScores({ grid: createGrid('8H CAT'), rack: 'SO', words })).toEqual({});
  });

  test('are listed with includesOffensive', () => {
    const grid = createGrid('8H CAT');

    expect(findScores({ grid, rack: 'SO', words, includesOffensive: true })).toEqual({
      '8H CATS': 6,
      'K8 SO': 8,
    });
  });

  test('can be extended when they are on the board', () => {
    const grid = createGrid('8H CATS');

    expect(findScores({ grid, rack: 'UP', words })).toEqual({ '8H CATSUP': 11 });
  });
});

describe('rule sets', () => {
  test.each([
    ['classic', 66],
    ['friends', 51],
    ['feud', 54],
    ['cross', 58],
  ])('%s scores the best opening RETAINS as %i', (id, expectedScore) => {
    const ruleSet = getRuleSet(id, 'en');

    const [play] = findTopPlays(createPosition({ rack: 'RETINAS', words: ['RETAINS'], ruleSet }));

    expect(play.score).toBe(expectedScore);
  });

  test('the same grid is rescored under another rule set', () => {
    const options = { grid: createGrid('8H CAT'), rack: 'S', words: ['CAT', 'CATS'] };

    expect(findScores(options)).toEqual({ '8H CATS': 6 });
    expect(findScores({ ...options, ruleSet: getRuleSet('friends', 'en') })).toEqual({
      '8H CATS': 7,
    });
  });

  test('a scanned layout replaces the premium squares', () => {
    const ruleSet = { ...CLASSIC, layout: Array(15).fill('..........T....') };

    expect(findScores({ grid: createGrid('8H CAT'), rack: 'S', words: ['CATS'], ruleSet })).toEqual(
      {
        '8H CATS': 18,
      },
    );
  });
});

describe('unusual input', () => {
  test('an empty rack has no play', () => {
    expect(findScores({ grid: createGrid('8H CAT'), rack: '', words: ['CAT'] })).toEqual({});
  });

  test('a full board has no play', () => {
    const grid = parseGrid(Array(15).fill('A'.repeat(15)));

    expect(findScores({ grid, rack: 'AT#', words: ['AA', 'AT'] })).toEqual({});
  });

  test('a disconnected board has plays at each group of tiles', () => {
    const grid = createGrid('8H CAT', '2B DOG');

    expect(findScores({ grid, rack: 'S', words: ['CATS', 'DOGS'] })).toEqual({
      '2B DOGS': 6,
      '8H CATS': 6,
    });
  });

  test('a play can cross a word that the lexicon lacks', () => {
    expect(findScores({ grid: createGrid('8H AXQ'), rack: 'T', words: ['AT'] })).toEqual({
      'H8 AT': 2,
    });
  });

  test('a word can span the whole board', () => {
    const grid = drawGrid('A1', '.NCOPYR.GHTABL.');

    expect(findScores({ grid, rack: 'UIE', words: ['UNCOPYRIGHTABLE'] })).toEqual({
      '1A UNCOPYRIGHTABLE': 28 * 27,
    });
  });

  test('a rack tile outside the alphabet stays in the leave', () => {
    const [play] = findTopPlays(createPosition({ rack: 'AÑT', words: ['AT', 'ANT'] }));

    expect([formatWord(play), play.leave]).toEqual(['8H AT', ['Ñ']]);
  });

  test('a rack of eight tiles is an error', () => {
    expect(() => findScores({ rack: 'ABCDEFGH', words: ['AT'] })).toThrow(
      'Invalid rack length 8: expected at most 7.',
    );
  });
});

test('returns the ten best plays by default', () => {
  const plays = findTopPlays(createPosition({ rack: 'QUIET', words: ['QUIET', 'QUIT'] }));

  expect(plays.map(({ score }) => score)).toEqual([48, 48, 30, 30, 28, 28, 28, 28, 28, 28]);
});
