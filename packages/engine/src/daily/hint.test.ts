import { createRow } from '../../test/referenceDaily';
import { createLexicon } from '../lexicon/buildLexicon';
import { createHint, maskAnswer } from './hint';

test('reveals a letter that no row has found', () => {
  const puzzle = { lexicon: createLexicon(['CRANE']), rows: [createRow('CARET', 'GYYY-')] };

  expect(createHint(puzzle)).toEqual({
    word: 'CRANE',
    letter: 'N',
    letterIndex: 3,
    isCertain: true,
  });
});

test('reveals the position of a yellow letter once all letters are found', () => {
  const puzzle = { lexicon: createLexicon(['ANGEL']), rows: [createRow('ANGLE', 'GGGYY')] };

  expect(createHint(puzzle)).toMatchObject({ letter: 'E', letterIndex: 3 });
});

test('reveals the letter of the likeliest word that other candidates share', () => {
  const lexicon = createLexicon(['PUNTO', { word: 'CESTA', tier: 0 }], 'es');

  expect(createHint({ lexicon, rows: [] })).toEqual({
    word: 'CESTA',
    letter: 'T',
    letterIndex: 3,
    isCertain: false,
  });
});

test.each(['GGGGG', '-----'])('gives no hint when the only word has feedback %s', (feedback) => {
  expect(
    createHint({ lexicon: createLexicon(['CRANE']), rows: [createRow('CRANE', feedback)] }),
  ).toBeNull();
});

test.each([
  ['DANCE', 'en', 'a party for dancing', 'a party for …'],
  ['FOGGY', 'en', 'filled with fog', 'filled with …'],
  ['ELEVE', 'fr', 'que l’on élève', 'que l’on …'],
])('masks the relatives of %s in its gloss', (answer, language, gloss, expected) => {
  expect(maskAnswer(gloss, answer, language)).toBe(expected);
});
