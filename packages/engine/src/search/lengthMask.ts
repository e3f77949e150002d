// In a length mask, bit `n` stands for a length of `n` letters.
import { MAX_WORD_LENGTH } from '../rules/tiles';

export const ALL_LENGTHS = (2 << MAX_WORD_LENGTH) - 1;

export function getLengthsFrom(minLength: number): number {
  return minLength > MAX_WORD_LENGTH ? 0 : (ALL_LENGTHS << minLength) & ALL_LENGTHS;
}

export function getLengthsUpTo(maxLength: number): number {
  return ALL_LENGTHS ^ getLengthsFrom(maxLength + 1);
}

export function getLengthMask(lengths: readonly number[]): number {
  return lengths
    .filter((length) => length >= 0 && length <= MAX_WORD_LENGTH)
    .reduce((mask, length) => mask | (1 << length), 0);
}

/** Returns -1 for an empty mask. */
export function getMaxLength(lengthMask: number): number {
  return 31 - Math.clz32(lengthMask);
}
