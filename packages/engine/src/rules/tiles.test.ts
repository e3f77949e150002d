import { splitIntoTiles } from './tiles';

test('joins the Spanish digraphs', () => {
  expect(splitIntoTiles('CHORRILLO', 'es')).toEqual(['CH', 'O', 'RR', 'I', 'LL', 'O']);
});

test('joins a run of three equal letters from the left', () => {
  expect(splitIntoTiles('RRR', 'es')).toEqual(['RR', 'R']);
});

test('joins no letters in English', () => {
  expect(splitIntoTiles('CHILL', 'en')).toEqual([...'CHILL']);
});
