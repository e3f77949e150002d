import fc from 'fast-check';
import { createRow, playGuess, wordArbitrary, wordListArbitrary } from '../../test/referenceDaily';
import { createLexicon } from '../lexicon/buildLexicon';
import { findCandidates } from './candidates';
import { findColourFix } from './colourFix';
import { COLOURS } from './feedback';

function setColour(row, letterIndex, colour) {
  return { ...row, colours: row.colours.with(letterIndex, colour) };
}

test('names the cell and colour that bring words back', () => {
  const rows = [createRow('MOIST', '-----'), createRow('CRANK', 'GGGY-')];

  expect(findColourFix({ lexicon: createLexicon(['CRANE']), rows })).toEqual({
    rowIndex: 1,
    letterIndex: 3,
    colour: 'green',
    candidateCount: 1,
  });
});

test('prefers the change that gives the likelier word', () => {
  const lexicon = createLexicon(['BOSTA', { word: 'CESTA', tier: 0 }], 'es');

  expect(findColourFix({ lexicon, rows: [createRow('COSTA', '--GGG')] })).toMatchObject({
    letterIndex: 0,
    colour: 'green',
  });
});

test('returns null when one change is not enough', () => {
  const rows = [createRow('CRANE', '--GGG')];

  expect(findColourFix({ lexicon: createLexicon(['CRANE']), rows })).toBeNull();
});

test('finds a fix, with its true candidate count, after any one wrong colour', () => {
  fc.assert(
    fc.property(
      wordListArbitrary,
      wordArbitrary,
      fc.nat(4),
      fc.constantFrom(...COLOURS),
      (words, guess, letterIndex, colour) => {
        const lexicon = createLexicon(words);
        const wrongRow = setColour(playGuess(guess, words[0]), letterIndex, colour);

        const fix = findColourFix({ lexicon, rows: [wrongRow] });

        fc.pre(findCandidates({ lexicon, rows: [wrongRow] }).length === 0);
        const fixedRow = setColour(wrongRow, fix.letterIndex, fix.colour);
        expect(findCandidates({ lexicon, rows: [fixedRow] })).toHaveLength(fix.candidateCount);
      },
    ),
  );
});
