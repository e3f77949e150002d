import type { Random } from '../random';
import { createRandomColor, jitterColor, parseColor, type Color } from './color';

/** Maps a layout's premium symbol (`d`, `t`, `D` or `T`) to a value. */
export type ByPremium<Value> = Record<string, Value>;

const PREMIUM_SYMBOLS = [...'dtDT'];

/** Each palette is in the order of `PREMIUM_SYMBOLS`. */
const PALETTES = [
  '#a5d0e8 #2f7fc4 #f0a8b0 #dc3535',
  '#b5d8e0 #3aa0d0 #e8a0b8 #e84860',
  '#78b4e0 #1c48a0 #f09078 #d82020',
  '#a8c0e8 #2080d0 #f0b828 #d82828',
  '#58a0dc #78b858 #d86058 #f0a040',
  '#78a468 #4468a8 #d08828 #a03838',
  '#e8e0b8 #d0e4c8 #c8dcf4 #e4ccf0',
  '#303848 #d83830 #f0c030 #a0c040',
];

/** Words for double, triple, letter, word and score. */
const VOCABULARIES = [
  'DOUBLE TRIPLE LETTER WORD SCORE',
  'DOUBLE TRIPLE LETTRE MOT COMPTE',
  'DOBLE TRIPLE LETRA PALABRA TANTO',
  'DOPPIA TRIPLA LETTERA PAROLA VALORE',
  'DUBBEL TRIPPEL BOKSTAV ORD POÄNG',
  '2FACHER 3FACHER BUCHSTABEN WORT WERT',
];

export type LabelFormat =
  'threeLines' | 'twoLines' | 'multiplier' | 'initials' | 'code' | 'factor' | 'pips' | 'none';

export function mapPremiums<Value>(
  getValue: (symbol: string, index: number) => Value,
): ByPremium<Value> {
  return Object.fromEntries(
    PREMIUM_SYMBOLS.map((symbol, index) => [symbol, getValue(symbol, index)]),
  );
}

export function parsePremiumColors(palette: string): ByPremium<Color> {
  return mapPremiums((_, index) => parseColor(palette.split(' ')[index]));
}

export function pickPremiumColors(random: Random): ByPremium<Color> {
  if (random.nextBoolean(0.2)) {
    return mapPremiums(() => createRandomColor(random));
  }
  const colors = parsePremiumColors(random.pickItem(PALETTES));
  return mapPremiums((symbol) => jitterColor(random, colors[symbol], 14));
}

/** Returns the lines of text on each kind of premium square. */
export function createPremiumLabels(random: Random, format: LabelFormat): ByPremium<string[]> {
  const vocabulary = random.nextBoolean(0.4) ? VOCABULARIES[0] : random.pickItem(VOCABULARIES);
  const [double, triple, letter, word, score] = vocabulary.split(' ');
  const isReversed = random.nextBoolean(0.25);
  const codeSeparator = random.nextBoolean(0.12) ? '×' : '';
  const suffix = random.nextBoolean(0.08) ? 'S' : '';
  const orderParts = (...parts: string[]): string[] => (isReversed ? parts.reverse() : parts);

  return mapPremiums((symbol) => {
    const [factor, factorName] = 'dD'.includes(symbol) ? ['2', double] : ['3', triple];
    const subject = 'dt'.includes(symbol) ? letter : word;
    return {
      threeLines: isReversed ? [subject, score, factorName] : [factorName, subject, score],
      twoLines: orderParts(factorName, subject),
      multiplier: orderParts(orderParts(factor, '×').join(''), subject),
      initials: [orderParts(factorName[0], subject[0]).join('') + suffix],
      code: [orderParts(factor, subject[0]).join(codeSeparator)],
      factor: [orderParts(factor, '×').join('')],
      pips: ['•'.repeat(Number(factor))],
      none: [],
    }[format];
  });
}

export function pickLabelHeight(random: Random, format: LabelFormat): number {
  if (['initials', 'code', 'factor', 'pips'].includes(format)) {
    return random.nextFloat(0.22, 0.46);
  }
  return random.nextFloat(0.1, format === 'threeLines' ? 0.18 : 0.24);
}
