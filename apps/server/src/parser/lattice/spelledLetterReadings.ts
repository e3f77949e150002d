import { COSTS } from '../costs';
import { isEmphasized } from './joinedLetterReadings';
import { getRunCost, type Letter } from './letterRunCost';
import { foldLetters, hasReading, type Reading, type Sentence, type Terminal } from './reading';

const CLAUSE_VERBS: Terminal[] = ['start', 'end', 'contain', 'have', 'not'];
const QUANTITY_OPENERS: Terminal[] = [
  'number',
  'moreThan',
  'lessThan',
  'atLeast',
  'atMost',
  'between',
  'exactly',
  'length',
];
const MIN_EXAMPLE_LENGTH = 3;
const MAX_RUN_LENGTH = 30;
const EDGE_LENGTH = 2;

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

/** Returns the end of an example such as "as in boy" that starts at `start`, if there is one. */
function findExampleEnd(
  { tokens, language }: Sentence,
  keywords: Reading[][],
  start: number,
  letter: string,
): number | undefined {
  const marker = keywords[start]?.find(
    ({ type, end }) =>
      type === 'exampleMarker' &&
      tokens[end]?.text.length >= MIN_EXAMPLE_LENGTH &&
      foldLetters(tokens[end].text, language)?.startsWith(letter) &&
      !hasReading(keywords[end], QUANTITY_OPENERS),
  );
  return marker && marker.end + 1;
}

function getNameForm(sentence: Sentence, keywords: Reading[][], index: number): Letter['form'] {
  const { text, key } = sentence.tokens[index];
  const isAmbiguous = /^[a-z]{2}$/i.test(text) || sentence.vocabulary.ambiguousLetterNames.has(key);
  const previousIndex = hasReading(keywords[index - 1], ['be']) ? index - 2 : index - 1;
  return isAmbiguous && !hasReading(keywords[previousIndex], ['article', 'letter'])
    ? 'ambiguousName'
    : 'name';
}

function readLetter(sentence: Sentence, keywords: Reading[][], index: number): Letter | null {
  const { text } = sentence.tokens[index];
  const name = keywords[index].findLast(({ type, cost }) => type === 'letterName' && cost === 0);
  const typedLetter = text.length === 1 ? foldLetters(text, sentence.language) : null;
  const value = name?.value ?? (typedLetter?.length === 1 ? typedLetter : null);
  if (!value) {
    return null;
  }

  const end = name?.end ?? index + 1;
  // A sentence starts with a capital, and the English pronoun is always one.
  const isCapital = index > 0 && text !== 'I' && isEmphasized(sentence, index);
  const isPreposition =
    hasReading(keywords[index], ['of']) &&
    (sentence.tokens[end]?.kind === 'number' || hasReading(keywords[end], QUANTITY_OPENERS));
  if (text.length > 1 && (isCapital || isPreposition)) {
    return null;
  }

  const exampleEnd = findExampleEnd(sentence, keywords, end, value);
  if (exampleEnd || isCapital) {
    return { value, end: exampleEnd ?? end, homograph: null, form: 'typed' };
  }
  const nameForm = end > index + 1 ? 'name' : getNameForm(sentence, keywords, index);
  return {
    value,
    end,
    homograph: getHomograph(keywords[index], end),
    form: name ? nameForm : 'typed',
    isConjunctionBeforeVerb:
      hasReading(keywords[index], ['and']) && hasReading(keywords[end], CLAUSE_VERBS),
  };
}

/** Returns the runs from `start`. Only the words at their edges can belong to another clause. */
function listRuns(letters: (Letter | null)[], start: number): Letter[][] {
  const run: Letter[] = [];
  for (let letter = letters[start]; letter; letter = letters[letter.end]) {
    if (run.push(letter) > MAX_RUN_LENGTH) {
      return [];
    }
  }
  return run
    .map((_, index) => index + 1)
    .filter((length) => length <= EDGE_LENGTH || length >= run.length - EDGE_LENGTH)
    .map((length) => run.slice(0, length));
}

function readRun(run: Letter[], previous: Letter | null | undefined): Reading {
  const value = run.map((letter) => letter.value).join('');
  const isDigraphName = run.length === 1 && value.length > 1;
  return {
    type: isDigraphName ? 'joinedLetters' : 'spelledLetters',
    end: run[run.length - 1].end,
    cost: getRunCost(run, previous),
    value,
  };
}

/** Returns, for each token index, the readings of the single letters that start there. */
export function findSpelledLetterReadings(sentence: Sentence, keywords: Reading[][]): Reading[][] {
  const letters = sentence.tokens.map((_, index) => readLetter(sentence, keywords, index));

  return letters.map((first, index) => {
    if (!first) {
      return [];
    }
    const nameCost = hasReading(keywords[index], ['of', 'and'])
      ? COSTS.unlikelyLetter
      : COSTS.ambiguousLetter;
    const cost = first.form === 'typed' ? 0 : nameCost;
    return [
      { type: 'singleLetter', end: first.end, cost, value: first.value },
      ...listRuns(letters, index).map((run) => readRun(run, letters[index - 1])),
    ];
  });
}
