const CONSONANT_THEN_Y = /[^aeiou]y$/;
const SIBILANT_ENDING = /(s|x|z|sh)$/;
const SHORT_FINAL_SYLLABLE = /(^|[^aeiou]|qu)[aeiouy][^aeiouwxy]$/;
const SHORT_MONOSYLLABLE = /^([^aeiouy]*|s?qu|y)[aeiou][^aeiouwxy]$/;

/** Returns the possible spellings of `lemma` with -s, of which a word list has the right ones. */
export function appendS(lemma: string): string[] {
  if (CONSONANT_THEN_Y.test(lemma)) {
    return [`${lemma.slice(0, -1)}ies`, `${lemma}s`];
  }
  if (SIBILANT_ENDING.test(lemma)) {
    return [`${lemma}es`];
  }
  return /(o|ch)$/.test(lemma) ? [`${lemma}es`, `${lemma}s`] : [`${lemma}s`];
}

/** Returns the possible spellings of `lemma` with `suffix`. */
export function appendVowelSuffix(lemma: string, suffix: 'ed' | 'ing' | 'er' | 'est'): string[] {
  const stem = lemma.slice(0, -1);
  if (lemma.endsWith('ie') && suffix === 'ing') {
    return [`${lemma.slice(0, -2)}ying`];
  }
  if (lemma.endsWith('e') && suffix === 'ing') {
    return /[eo]e$/.test(lemma) ? [lemma + suffix] : [stem + suffix, lemma + suffix];
  }
  if (lemma.endsWith('e')) {
    return [stem + suffix];
  }
  if (CONSONANT_THEN_Y.test(lemma) && suffix !== 'ing') {
    return [`${stem}i${suffix}`];
  }
  const doubledForm = lemma + lemma.slice(-1) + suffix;
  if (SHORT_MONOSYLLABLE.test(lemma)) {
    return [doubledForm];
  }
  return SHORT_FINAL_SYLLABLE.test(lemma) ? [lemma + suffix, doubledForm] : [lemma + suffix];
}

/** Returns the spelling of the adjective `lemma` with `suffix`. */
export function appendConsonantSuffix(lemma: string, suffix: 'ly' | 'ness'): string {
  if (suffix === 'ly' && lemma.endsWith('ble')) {
    return `${lemma.slice(0, -1)}y`;
  }
  if (suffix === 'ly' && lemma.endsWith('ic')) {
    return `${lemma}ally`;
  }
  return lemma.replace(/(?<=[^aeiou])y$/, 'i') + suffix;
}
