import { COSTS } from '../costs';
import { isEmphasized } from './joinedLetterReadings';
import { foldLetters, hasReading, type Reading, type Sentence, type Terminal } from './reading';

/** A typed letter or a letter name. */
interface Letter {
  value: string;
  end: number;
  /** The other meaning of the same word, if any. */
  homograph: 'article' | 'conjunction' | 'keyword' | null;
  /** `ambiguousName` is a name that is also a common letter sequence, such as "be". */
  form: 'typed' | 'name' | 'ambiguousName';
  isConjunctionBeforeVerb: boolean;
}

const CLAUSE_VERBS: Terminal[] = ['start', 'end', 'contain', 'have', 'not'];
const MAX_RUN_LENGTH = 30;
/** In a run of this length, a vowel is a letter even if it is also a word: "a e i o u". */
const MIN_UNAMBIGUOUS_RUN_LENGTH = 4;
const VOWEL_PATTERN = /[AEIOU]/;

function getHomograph(readings: Reading[], end: number): Letter['homograph'] {
  const homographs = readings.filter(
    (reading) => reading.end === end && reading.cost === 0 && reading.type !== 'letterName',
  );
  if (hasReading(homographs, ['and', 'or'])) {
    return 'conjunction';
  }
  if (hasReading(homographs, ['article'])) {
    return 'article';
  }
  return homographs.length > 0 ? 'keyword' : null;
}

function readLetter(sentence: Sentence, keywords: Reading[][], index: number): Letter | null {
  const { tokens, vocabulary, language } = sentence;
  const { text, key } = tokens[index];
  const name = keywords[index].findLast(({ type, cost }) => type === 'letterName' && cost === 0);
  const value = name || text.length === 1 ? foldLetters(name?.value ?? text, language) : null;
  if (!value) {
    return null;
  }

  const end = name?.end ?? index + 1;
  // A sentence starts with a capital, and the English pronoun is always one.
  const isCapital = index > 0 && text !== 'I' && isEmphasized(sentence, index);
  if (isCapital && text.length > 1) {
    return null;
  }
  const homograph = isCapital ? null : getHomograph(keywords[index], end);
  const marker = keywords[end]?.find(
    (reading) =>
      reading.type === 'exampleMarker' &&
      tokens[reading.end]?.text.length > 1 &&
      foldLetters(tokens[reading.end].text, language)?.startsWith(value) &&
      !hasReading(keywords[reading.end], ['number', 'moreThan', 'lessThan', 'length']),
  );
  if (marker) {
    const form = 'typed';
    return { value, end: marker.end + 1, homograph: null, form, isConjunctionBeforeVerb: false };
  }

  const isAmbiguous =
    end === index + 1 && (/^[a-z]{2}$/i.test(text) || vocabulary.ambiguousLetterNames.has(key));
  const nameForm = isAmbiguous ? 'ambiguousName' : 'name';
  return {
    value,
    end,
    homograph,
    form: name ? nameForm : 'typed',
    isConjunctionBeforeVerb:
      !isCapital && hasReading(keywords[index], ['and']) && hasReading(keywords[end], CLAUSE_VERBS),
  };
}

/** The "a" of "with a q" is an article, unlike that of "with a e" or "with a q u". */
function isArticleOf(letter: Letter, run: Letter[]): boolean {
  return (
    letter.homograph === 'article' &&
    run.length === 1 &&
    !(letter.value === 'A' && VOWEL_PATTERN.test(run[0].value))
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
  // Swedish "med q i" ends in a particle.
  const isLikelyWord = isLast
    ? run.length === 2 && homograph === 'keyword'
    : isArticleOf(run[index], run.slice(index + 1));
  return isLikelyWord ? COSTS.unlikelyLetter : COSTS.ambiguousLetter;
}

function readRun(run: Letter[], previous: Letter | null | undefined): Reading {
  const omitsFirstLetter =
    previous?.homograph === 'article' && previous.form === 'typed' && !isArticleOf(previous, run);
  const baseCost = omitsFirstLetter ? COSTS.rareForm : 0;
  return {
    type: 'spelledLetters',
    end: run[run.length - 1].end,
    cost: run.reduce<number>((total, _, index) => total + getLetterCost(run, index), baseCost),
    value: run.map(({ value }) => value).join(''),
  };
}

/** Returns, for each token index, the readings of the single letters that start there. */
export function findSpelledLetterReadings(sentence: Sentence, keywords: Reading[][]): Reading[][] {
  const letters = sentence.tokens.map((_, index) => readLetter(sentence, keywords, index));

  return letters.map((first, index) => {
    if (!first) {
      return [];
    }
    const run = [first];
    for (let next = letters[first.end]; next && run.length < MAX_RUN_LENGTH;) {
      run.push(next);
      next = letters[next.end];
    }
    // Only the words at the edges of a run can belong to a neighboring clause.
    const lengths = new Set([1, 2, run.length - 2, run.length - 1, run.length]);
    const cost = first.form === 'typed' ? 0 : COSTS.ambiguousLetter;
    return [
      { type: 'singleLetter', end: first.end, cost, value: first.value },
      ...[...lengths]
        .filter((length) => length > 0 && length <= run.length)
        .map((length) => readRun(run.slice(0, length), letters[index - 1])),
    ];
  });
}
