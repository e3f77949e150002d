const LIGATURES: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o' };
const ASCII_PATTERN = /^[ -~]*$/;

/** Returns `word` in lowercase and without diacritics. Ñ remains, as "eñe" differs from "ene". */
export function normalizeWord(word: string): string {
  if (ASCII_PATTERN.test(word)) {
    return word.toLowerCase();
  }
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
  if (first.length > second.length) {
    return first.slice(index + 1) === second.slice(index);
  }
  if (first.length < second.length) {
    return first.slice(index) === second.slice(index + 1);
  }
  const isTransposed = first[index] === second[index + 1] && first[index + 1] === second[index];
  const suffixStart = index + (isTransposed ? 2 : 1);
  return first.slice(suffixStart) === second.slice(suffixStart);
}
