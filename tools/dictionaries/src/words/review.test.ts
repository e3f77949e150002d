import { collectForms, createUninflectedLexeme } from './lexeme';
import { applyReview, joinPatterns, readReview } from './review';

function reviewWords(words, review) {
  const emptyReview = { twoLetterWords: [], allowedWords: [], deniedWords: new Set() };
  const lexemes = applyReview(words.map(createUninflectedLexeme), { ...emptyReview, ...review });
  return [...collectForms(lexemes)];
}

test('replaces the two-letter words of the source', () => {
  expect(reviewWords(['OZ', 'CAT'], { twoLetterWords: ['QI'] })).toEqual(['CAT', 'QI']);
});

test('adds an allowed word', () => {
  expect(reviewWords(['CAT'], { allowedWords: ['CWM'] })).toEqual(['CAT', 'CWM']);
});

test('removes a denied word', () => {
  expect(reviewWords(['CAT', 'ETC'], { deniedWords: new Set(['ETC']) })).toEqual(['CAT']);
});

test('matches a pattern against the whole word', () => {
  const pattern = joinPatterns(['CATS?', 'DOG']);

  expect(['CATS', 'CATSUP', 'HOTDOG'].filter((word) => pattern.test(word))).toEqual(['CATS']);
});

test('adds the review of a locale to that of its language', () => {
  expect(readReview('no', 'nn').twoLetterWords).toEqual(expect.arrayContaining(['OG', 'EG']));
});
