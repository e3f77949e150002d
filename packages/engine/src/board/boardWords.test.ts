import { createGrid, drawGrid, parseSquare } from '../../test/boards';
import { createLexicon } from '../lexicon/buildLexicon';
import {
  findBlankLetters,
  findBoardWords,
  findUnknownBlanks,
  findUnknownWords,
} from './boardWords';
import { formatSquare } from './grid';

function listUnknownWords(grid, lexicon) {
  return findUnknownWords(grid, lexicon).map(({ word }) => word);
}

test('lists the across words, then the down words, with their squares', () => {
  const grid = drawGrid(
    'M14',
    `CaT
     ..O`,
  );

  const words = findBoardWords(grid);

  expect(
    words.map(({ word, direction, squares }) => [word, direction, squares.map(formatSquare)]),
  ).toEqual([
    ['CAT', 'across', ['M14', 'N14', 'O14']],
    ['TO', 'down', ['O14', 'O15']],
  ]);
});

describe('findUnknownWords', () => {
  test('returns the words that the lexicon lacks', () => {
    expect(listUnknownWords(createGrid('8H CAT', 'J8 TX'), createLexicon(['CAT']))).toEqual(['TX']);
  });

  test('accepts an offensive word', () => {
    const lexicon = createLexicon([{ word: 'CAT', isOffensive: true }]);

    expect(listUnknownWords(createGrid('8H CAT'), lexicon)).toEqual([]);
  });

  test('skips a word with an unknown blank', () => {
    expect(listUnknownWords(createGrid('8H X?X'), createLexicon(['CAT']))).toEqual([]);
  });

  test('rejects two single tiles in the position of a digraph', () => {
    const grid = createGrid('8H CO[CH]E', '10H OCHO');

    expect(listUnknownWords(grid, createLexicon(['COCHE', 'OCHO'], 'es'))).toEqual(['OCHO']);
  });
});

test('finds the blanks whose letter is unknown', () => {
  expect(findUnknownBlanks(createGrid('8H c?T?')).map(formatSquare)).toEqual(['I8', 'K8']);
});

describe('findBlankLetters', () => {
  const lexicon = createLexicon(['CAT', 'COT', 'CUT', 'AN', 'IN', 'ON']);

  test('offers the letters that make words in both directions', () => {
    const grid = drawGrid(
      'H8',
      `C?T
       .N.`,
    );

    expect(findBlankLetters(grid, parseSquare('I8'), lexicon)).toEqual(['A', 'O']);
  });

  test('lets another unknown blank be any letter', () => {
    expect(findBlankLetters(createGrid('8H C??'), parseSquare('I8'), lexicon)).toEqual([...'AOU']);
  });

  test('offers digraphs in alphabetical order', () => {
    const spanishLexicon = createLexicon(['OJO', 'OCHO', 'OSO'], 'es');

    expect(findBlankLetters(createGrid('8H O?O'), parseSquare('I8'), spanishLexicon)).toEqual([
      'CH',
      'J',
      'S',
    ]);
  });
});
