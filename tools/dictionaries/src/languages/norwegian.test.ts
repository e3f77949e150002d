import { isGenitive } from './norwegian';

test('a noun plus -s is a genitive', () => {
  expect(isGenitive('bokens', new Set(['boken']))).toBe(true);
});

test('a passive is not a genitive', () => {
  expect(isGenitive('spises', new Set(['spise', 'spisende']))).toBe(false);
});

test('a lemma in -s is not a genitive', () => {
  expect(isGenitive('kurs', new Set(['kur', 'kursen']))).toBe(false);
});
