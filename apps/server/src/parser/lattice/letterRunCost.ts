import { COSTS } from '../costs';

/** A typed letter or a letter name. */
export interface Letter {
  value: string;
  end: number;
  /** The other meaning of the same word, if any. */
  homograph: 'article' | 'conjunction' | 'keyword' | null;
  /** `ambiguousName` is a name that is also a common letter sequence, such as "be". */
  form: 'typed' | 'name' | 'ambiguousName';
  isConjunctionBeforeVerb?: boolean;
}

/** In a run of this length, a vowel is a letter even if it is also a word: "a e i o u". */
const MIN_UNAMBIGUOUS_RUN_LENGTH = 4;
const VOWEL_PATTERN = /[AEIOU]/;

/** The "a" of "with a q" is an article, unlike that of "with a e" or "with a q u". */
function isArticleOf(letter: Letter, run: Letter[]): boolean {
  return (
    letter.homograph === 'article' &&
    run.length === 1 &&
    !(letter.value === 'A' && 'AEIO'.includes(run[0].value))
  );
}

function getNameCost(run: Letter[], index: number): number {
  const { form, homograph } = run[index];
  if (run.length === 1 && form === 'ambiguousName') {
    return (homograph ? COSTS.unlikelySequence : COSTS.sequence) + COSTS.ambiguousLetter;
  }
  const isAmongTypedLetters = run.length > 1 && (run[index - 1] ?? run[1]).form === 'typed';
  return homograph && isAmongTypedLetters ? COSTS.unlikelyLetter : COSTS.ambiguousLetter;
}

/** Prices the reading of `run[index]` as a letter, given its neighbors. */
function getLetterCost(run: Letter[], index: number): number {
  const { value, form, homograph, isConjunctionBeforeVerb } = run[index];
  const isLast = index === run.length - 1;
  if (isConjunctionBeforeVerb) {
    return COSTS.conjunctionBeforeVerb;
  }
  if (form !== 'typed') {
    return getNameCost(run, index);
  }
  if (!homograph) {
    return 0;
  }
  // Portuguese "o r e o s" is "the R and the S".
  const followsConjunction = run[index - 1]?.homograph === 'conjunction';
  if (followsConjunction && homograph === 'article' && run[0].homograph === 'article') {
    return COSTS.rareForm;
  }
  if (run.length >= MIN_UNAMBIGUOUS_RUN_LENGTH && !isLast) {
    return VOWEL_PATTERN.test(value) ? 0 : COSTS.uncommonForm;
  }
  if (homograph === 'conjunction' && index > 0) {
    return isLast ? COSTS.unlikelyLetter : COSTS.uncommonForm;
  }
  if (isLast && index > 0) {
    // Swedish "med q i" ends in a particle, and "utan a e i" in a letter.
    return index === 1 && homograph === 'keyword' ? COSTS.unlikelyLetter : COSTS.tieBreaker;
  }
  return isArticleOf(run[index], run.slice(index + 1))
    ? COSTS.unlikelyLetter
    : COSTS.ambiguousLetter;
}

/** Prices the reading of `run` as letters, and of the letter before it as something else. */
export function getRunCost(run: Letter[], previous: Letter | null | undefined): number {
  const splitsRun =
    previous?.form === 'typed' &&
    (previous.homograph === null ||
      (previous.homograph === 'article' && !isArticleOf(previous, run)));
  return run.reduce<number>(
    (total, _, index) => total + getLetterCost(run, index),
    splitsRun ? COSTS.rareForm : 0,
  );
}
