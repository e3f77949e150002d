import { parseFreeDict } from './freeDict';

function parseGlosses(lines, hasNumberedGlosses) {
  return parseFreeDict(lines.join('\n'), hasNumberedGlosses)
    .flat()
    .map(({ gloss }) => gloss);
}

test('separates glosses from translations', () => {
  const lines = ['pain /pɛ̃/ <n, masc>', '1. Brot 2.', 'Aliment', ' 3.', 'Nourriture', '2. Laib'];

  expect(parseGlosses(lines, false)).toEqual(['Aliment', 'Nourriture']);
});

test('does not take a second translation for a numbered gloss', () => {
  const lines = ['lopen /lopən/ <v>', '1. andar', '2. correr', '1. stappen'];

  expect(parseGlosses(lines, true)).toEqual(['stappen']);
});

test('omits names and phrases', () => {
  const lines = [
    'Paris /paʁi/ <pn>',
    'Paris',
    'Ville',
    'pain bis /pɛ̃ bi/ <n>',
    'Graubrot',
    'Pain gris',
  ];

  expect(parseGlosses(lines, false)).toEqual([]);
});
