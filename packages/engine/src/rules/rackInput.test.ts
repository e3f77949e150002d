import fc from 'fast-check';
import { formatRack, parseRack } from './rackInput';

const ENGLISH = { language: 'en', maxTileCount: 15, maxBlankCount: 2, joinsDigraphs: true };
const SPANISH = { ...ENGLISH, language: 'es' };

test('reads a question mark as a blank', () => {
  expect(parseRack('QU?TE', ENGLISH)).toEqual({ tiles: [...'QU#TE'], notices: [] });
});

test('accepts lowercase letters, spaces and commas without a notice', () => {
  expect(parseRack(' a, b\tc ', ENGLISH)).toEqual({ tiles: [...'ABC'], notices: [] });
});

test.each([
  ['A1B', 'AB', 'invalidCharacter'],
  ['A###', 'A##', 'tooManyBlanks'],
  ['ABCDEFGHIJKLMNOP', 'ABCDEFGHIJKLMNO', 'tooManyTiles'],
])('reduces %s to %s with the notice %s', (text, expectedTiles, notice) => {
  expect(parseRack(text, ENGLISH)).toEqual({ tiles: [...expectedTiles], notices: [notice] });
});

test('treats a blank as invalid where none is allowed', () => {
  expect(parseRack('A#', { ...ENGLISH, maxBlankCount: 0 }).notices).toEqual(['invalidCharacter']);
});

test('joins a digraph only if its letters are adjacent', () => {
  expect(parseRack('ch c h', SPANISH).tiles).toEqual(['CH', 'C', 'H']);
});

test('keeps single letters if joinsDigraphs is false', () => {
  expect(parseRack('coche', { ...SPANISH, joinsDigraphs: false }).tiles).toEqual([...'COCHE']);
});

test('parses a formatted rack back to the same tiles', () => {
  const racks = fc.array(fc.constantFrom('A', 'C', 'H', 'L', 'R', 'Ñ', 'CH', 'LL', 'RR'));

  fc.assert(
    fc.property(racks, (tiles) => {
      expect(parseRack(formatRack(tiles, SPANISH), SPANISH).tiles).toEqual(tiles);
    }),
  );
});
