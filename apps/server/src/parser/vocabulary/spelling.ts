const LIGATURES: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o' };

/** Returns `word` in lowercase and without diacritics. Ñ remains, as "eñe" differs from "ene". */
export function normalizeWord(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace('n\u0303', 'ñ')
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœø]/g, (letter) => LIGATURES[letter]);
}

/** Returns whether at most one insertion, deletion, substitution or transposition separates them. */
export function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) {
    return false;
  }
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index += 1;
  }
  const haveEqualSuffixes = (firstOffset: number, secondOffset: number): boolean =>
    first.slice(index + firstOffset) === second.slice(index + secondOffset);
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];

  return (
    haveEqualSuffixes(1, 1) ||
    haveEqualSuffixes(0, 1) ||
    haveEqualSuffixes(1, 0) ||
    (isTransposed && haveEqualSuffixes(2, 2))
  );
}
