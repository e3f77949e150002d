import type { LanguageCode } from '@word-finder/engine/rules';
import { readFrequencyList } from '../words/frequency';
import { readFreeDict } from './freeDict';
import type { Inflector } from './inflectionTables';
import { readOwnReadings, readOwnSenses } from './ownGlosses';
import type { Reading, Sense } from './reading';
import { cleanWiktionaryGloss } from './wiktionaryGloss';

/** Labels of archaic, regional, figurative, derogatory and heraldic senses. */
const MARGINAL_SENSE =
  /veralte|landschaftlich|übertragen|abwertend|vulgär|\bderb|ålderdomlig|äldre |bildligt|vieilli|désuet|figur[ée]|figurato|eufemis|araldic|héraldique/i;
const MARGINAL_SENSE_SHARE = 0.1;
const OWN_SENSE_VOTES = 10;

/** A word's own sense outweighs an inflection of any lemma that is not this much more frequent. */
const HEADWORD_ADVANTAGE = 50;
/** A form this much more frequent than the rest of its lemma is mostly some other word. */
const MAX_FORM_DOMINANCE = 40;
const UNRANKED_FREQUENCY = 1e-5;

/** Longer rare words are mostly self-explanatory compounds, which would exceed the size limit. */
const MAX_RARE_LEMMA_LENGTH = 10;

interface VotedSense extends Sense {
  votes: number;
}

/**
 * Each dictionary lists only the senses that someone translated, so a lemma's main sense is the one
 * that most dictionaries list early. Returns all senses by descending votes.
 */
function rankSenses(entries: readonly Sense[][], language: LanguageCode): VotedSense[] {
  const senses = new Map<string, VotedSense>();
  for (const entry of entries) {
    entry.forEach(({ lemma, partOfSpeech, gloss: rawGloss }, index) => {
      const gloss = cleanWiktionaryGloss(rawGloss, lemma, language);
      const isName = language !== 'de' && lemma !== lemma.toLowerCase();
      if (gloss !== null && !isName) {
        const key = `${lemma} ${partOfSpeech} ${gloss}`;
        const vote = (MARGINAL_SENSE.test(rawGloss) ? MARGINAL_SENSE_SHARE : 1) / (index + 1);
        senses.set(key, {
          lemma,
          partOfSpeech,
          gloss,
          votes: vote + (senses.get(key)?.votes ?? 0),
        });
      }
    });
  }
  return [...senses.values()].sort((a, b) => b.votes - a.votes);
}

function createReadings(
  sense: VotedSense,
  inflections: readonly string[],
  getFrequency: (form: string) => number,
): Reading[] {
  const forms = [...new Set([sense.lemma, ...inflections])];
  const totalFrequency = forms.reduce((sum, form) => sum + getFrequency(form), UNRANKED_FREQUENCY);
  const isRare = forms.every((form) => getFrequency(form) === UNRANKED_FREQUENCY);
  if (isRare && sense.lemma.length > MAX_RARE_LEMMA_LENGTH) {
    return [];
  }

  return forms.flatMap((form) => {
    const frequency = getFrequency(form);
    if (form === sense.lemma) {
      return { form, sense, weight: frequency * sense.votes * totalFrequency * HEADWORD_ADVANTAGE };
    }
    const otherFormsFrequency = totalFrequency - frequency;
    const isHomograph = frequency > MAX_FORM_DOMINANCE * otherFormsFrequency;
    return isHomograph
      ? []
      : { form, sense, weight: frequency * sense.votes * otherFormsFrequency };
  });
}

export function readFreeDictReadings(
  debianDirectory: string,
  language: LanguageCode,
  languagePairs: readonly string[],
  inflectSense: Inflector,
): Reading[] {
  const entries = languagePairs.flatMap((languagePair) =>
    readFreeDict(debianDirectory, languagePair),
  );
  const ownSenses = readOwnSenses(language).map((sense) => ({ ...sense, votes: OWN_SENSE_VOTES }));
  const senses = [...ownSenses, ...rankSenses(entries, language)];

  // By Zipf's law, frequency is inversely proportional to rank.
  const frequencies = new Map(
    readFrequencyList(language).map((word, index) => [word, 1 / (index + 1)]),
  );
  const getFrequency = (form: string): number =>
    frequencies.get(form.toLowerCase()) ?? UNRANKED_FREQUENCY;

  const readings = senses.flatMap((sense) =>
    createReadings(sense, inflectSense(sense), getFrequency),
  );
  return [...readOwnReadings(language, senses), ...readings];
}
