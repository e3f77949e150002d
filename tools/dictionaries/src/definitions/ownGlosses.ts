import { PARTS_OF_SPEECH } from '@word-finder/engine/definitions';
import type { LanguageCode } from '@word-finder/engine/rules';
import { readLines } from '../textFiles';
import type { Reading, Sense } from './reading';

/** A gloss of `=be` declares its word to be a form of "be". */
const INFLECTION_PREFIX = '=';

/** The file has one line per word: the word, its part of speech and its gloss, separated by tabs. */
function readGlossFile(language: LanguageCode): Sense[] {
  return readLines(__dirname, `glosses/${language}.tsv`).map((line) => {
    const [lemma, name, gloss] = line.split('\t');
    const partOfSpeech = PARTS_OF_SPEECH.find((candidate) => candidate === name);
    if (partOfSpeech === undefined || !gloss) {
      throw new Error(
        `Invalid line "${line}" in ${language}.tsv: expected a word, a part of speech and a gloss.`,
      );
    }
    return { lemma, partOfSpeech, gloss };
  });
}

/** Returns the model-written senses of `language`, which replace those of its source. */
export function readOwnSenses(language: LanguageCode): Sense[] {
  return readGlossFile(language).filter(({ gloss }) => !gloss.startsWith(INFLECTION_PREFIX));
}

/** Returns an overriding reading for each line of the gloss file. `senses` starts with the own senses. */
export function readOwnReadings(language: LanguageCode, senses: readonly Sense[]): Reading[] {
  return readGlossFile(language).map(({ lemma: form, partOfSpeech, gloss }) => {
    const lemma = gloss.startsWith(INFLECTION_PREFIX)
      ? gloss.slice(INFLECTION_PREFIX.length)
      : form;
    const sense = senses.find(
      (candidate) => candidate.lemma === lemma && candidate.partOfSpeech === partOfSpeech,
    );
    if (sense === undefined) {
      throw new Error(
        `"${form}" in ${language}.tsv refers to the undefined ${partOfSpeech} "${lemma}".`,
      );
    }
    return { form, sense, weight: Infinity };
  });
}
