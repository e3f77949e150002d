import { appendConsonantSuffix, appendS, appendVowelSuffix } from './englishInflection';
import { readOwnReadings, readOwnSenses } from './ownGlosses';
import type { Reading, Sense, WordPredicate } from './reading';
import { readWordNet, type WordNetSense } from './wordNet';

/**
 * The share of a lemma's weight that each kind of form gets. It decides between a word's own sense
 * and an inflection: THINGS is a form of "thing", while OWNER is not "more own".
 */
const REGULAR_SHARE = 0.5;
const IRREGULAR_SHARE = 0.1;
const COMPARATIVE_SHARE = 0.005;
/** Below that of any other reading. */
const FALLBACK_WEIGHT = 1e-6;

/** WordNet's senses of shorter words are mostly symbols and abbreviations. */
const MIN_WORDNET_LENGTH = 4;

/** The exception lists omit these verbs, whose past tense is the lemma. */
const UNCHANGED_PAST_VERBS = ['cast', 'cut', 'hit', 'hurt', 'let', 'put', 'read', 'set', 'shut'];

function createReadings(forms: readonly string[], sense: Sense, weight: number): Reading[] {
  return forms.map((form) => ({ form, sense, weight }));
}

function inflectNoun(sense: WordNetSense): Reading[] {
  const { lemma, weight } = sense;
  const plurals = lemma.endsWith('man')
    ? [lemma.replace(/man$/, 'men'), `${lemma}s`]
    : appendS(lemma);
  return createReadings(plurals, sense, weight * REGULAR_SHARE);
}

function inflectVerb(sense: WordNetSense): Reading[] {
  const { lemma, weight, irregularForms } = sense;
  const hasIrregularPast =
    UNCHANGED_PAST_VERBS.includes(lemma) ||
    irregularForms.some((form) => !/(ed|ing|s)$/.test(form));
  return [
    ...createReadings(
      [...appendS(lemma), ...appendVowelSuffix(lemma, 'ing')],
      sense,
      weight * REGULAR_SHARE,
    ),
    ...createReadings(
      appendVowelSuffix(lemma, 'ed'),
      sense,
      hasIrregularPast ? FALLBACK_WEIGHT : weight * REGULAR_SHARE,
    ),
  ];
}

/** A form in -er whose superlative is not a word is usually an agent noun. */
function inflectAdjective(sense: WordNetSense, isWord: WordPredicate): Reading[] {
  const superlatives = appendVowelSuffix(sense.lemma, 'est').filter(isWord);
  const comparatives = superlatives.map((form) => form.replace(/st$/, 'r'));
  return createReadings(
    [...comparatives, ...superlatives],
    sense,
    sense.weight * COMPARATIVE_SHARE,
  );
}

function inflectRegularly(sense: WordNetSense, isWord: WordPredicate): Reading[] {
  switch (sense.partOfSpeech) {
    case 'noun':
      return inflectNoun(sense);
    case 'verb':
      return inflectVerb(sense);
    case 'adjective':
      return inflectAdjective(sense, isWord);
    default:
      return [];
  }
}

/** Defines the adverb in -ly and the noun in -ness of an adjective, for when WordNet does not. */
function deriveSenses({ lemma, partOfSpeech }: Sense): WordNetSense[] {
  if (partOfSpeech !== 'adjective' || lemma.length < MIN_WORDNET_LENGTH) {
    return [];
  }
  const article = /^(?!eu|uni|us|ut[io])[aeiou]|^hono/.test(lemma) ? 'an' : 'a';
  const senses: Sense[] = [
    {
      lemma: appendConsonantSuffix(lemma, 'ly'),
      partOfSpeech: 'adverb',
      gloss: `in ${article} ${lemma} way`,
    },
    {
      lemma: appendConsonantSuffix(lemma, 'ness'),
      partOfSpeech: 'noun',
      gloss: `the quality of being ${lemma}`,
    },
  ];
  return senses.map((sense) => ({ ...sense, weight: FALLBACK_WEIGHT, irregularForms: [] }));
}

/** An own sense takes the irregular forms of the sense that it replaces, and outweighs its homographs. */
function completeOwnSense(sense: Sense, wordNetSenses: readonly WordNetSense[]): WordNetSense {
  const homographs = wordNetSenses.filter(({ lemma }) => lemma === sense.lemma);
  const replacedSense = homographs.find(({ partOfSpeech }) => partOfSpeech === sense.partOfSpeech);
  return {
    ...sense,
    weight: homographs.reduce((sum, { weight }) => sum + weight, 1),
    irregularForms: replacedSense?.irregularForms ?? [],
  };
}

export function readEnglishReadings(debianDirectory: string, isWord: WordPredicate): Reading[] {
  const wordNetSenses = readWordNet(debianDirectory);
  const ownSenses = readOwnSenses('en').map((sense) => completeOwnSense(sense, wordNetSenses));
  const senses = [...ownSenses, ...wordNetSenses];

  const readings = [...senses, ...senses.flatMap(deriveSenses)].flatMap((sense) => [
    ...createReadings(
      sense.lemma.length < MIN_WORDNET_LENGTH ? [] : [sense.lemma],
      sense,
      sense.weight,
    ),
    ...createReadings(sense.irregularForms, sense, sense.weight * IRREGULAR_SHARE),
    ...inflectRegularly(sense, isWord),
  ]);
  return [...readOwnReadings('en', senses), ...readings];
}
