/** Reads the WordNet database files, whose format is described in wndb(5WN) and cntlist(5WN). */
import path from 'node:path';
import type { PartOfSpeech } from '@word-finder/engine/definitions';
import { groupValues } from '../groupValues';
import { readLines } from '../textFiles';
import type { Sense } from './reading';
import { shortenGloss } from './shortenGloss';

const WORDNET_DIRECTORY = 'usr/share/wordnet';

interface Category {
  partOfSpeech: PartOfSpeech;
  fileSuffix: string;
  /** The digits that stand for the category in a sense key. */
  synsetTypes: string;
  /** The tagged corpus overrepresents verbs, and a word out of context reads as a noun. */
  weightFactor: number;
}

const CATEGORIES: Category[] = [
  { partOfSpeech: 'noun', fileSuffix: 'noun', synsetTypes: '1', weightFactor: 1 },
  { partOfSpeech: 'verb', fileSuffix: 'verb', synsetTypes: '2', weightFactor: 0.4 },
  { partOfSpeech: 'adjective', fileSuffix: 'adj', synsetTypes: '35', weightFactor: 1 },
  { partOfSpeech: 'adverb', fileSuffix: 'adv', synsetTypes: '4', weightFactor: 1 },
];

const INSTANCE_POINTER = ' @i ';
/** Usage pointers to the synsets "disparagement", "ethnic slur" and "obscenity". */
const OFFENSIVE_POINTER = / ;u (06717170|06718862|07124340) /;
const OFFENSIVE_GLOSS =
  /(offensive|derogatory|disparaging|obscene|vulgar|coarse) (term|name|slang|word)|ethnic slur/;
const OFFENSIVE_SENSE_GLOSS = 'an offensive or vulgar term';

const EXAMPLES = /[;:,]\s*(e\.g\.,? ?)?".*/;
const GRAMMAR_NOTE =
  /\([^()]*(followed by|preceded by|postpositive|comparative|superlative|plural|used with|combin)[^()]*\)/g;
const FIRST_CLAUSE = /^(\([^()]*\)|[^;])*/;
const ELABORATION_START =
  /:| --|,? (?:(?:and|or|but|that is|which is|that are|is|often|widely|formerly|sometimes|commonly|chiefly|also) )*(?:especially|(?:usually|typically) (?:with|of|in|for|made)|such as|e\.g\.|having|used (?:as|in|for)|characterized by|including|native to|found in) /g;

/** What a sense counts for besides its tagged occurrences, of which most senses have none. */
const SENSE_BONUS = 0.5;

interface Synset {
  words: string[];
  definition: string;
  /** The number of relations to other synsets. */
  pointerCount: number;
  isInstance: boolean;
  isOffensive: boolean;
}

/** A lemma's most useful sense in one part of speech. */
export interface WordNetSense extends Sense {
  /** How common the lemma is in this part of speech; positive. */
  weight: number;
  irregularForms: string[];
}

export function cleanWordNetGloss(definition: string): string {
  const text = definition
    .replace(EXAMPLES, '')
    .replace(GRAMMAR_NOTE, '')
    .replace(/`([^']*)'/g, '"$1"');
  const [firstClause = ''] = FIRST_CLAUSE.exec(text) ?? [];
  const gloss = shortenGloss(firstClause.replace(/\s+/g, ' ').trim(), ELABORATION_START);
  return gloss.replace(/[.,:\s]+$/, '');
}

/** Omits the licence, whose lines are indented. */
function readRecords(directory: string, fileName: string): string[] {
  return readLines(directory, fileName).filter((line) => !line.startsWith(' '));
}

function parseSynset(record: string): [offset: string, synset: Synset] {
  const [header, definition] = record.split(' | ');
  const [offset, , , hexWordCount, ...fields] = header.split(' ');
  const words = Array.from({ length: parseInt(hexWordCount, 16) }, (_, index) =>
    fields[2 * index].replace(/\(\w+\)$/, ''),
  );
  const isOffensive = OFFENSIVE_POINTER.test(header) || OFFENSIVE_GLOSS.test(definition);
  return [
    offset,
    {
      words,
      definition,
      pointerCount: Number(fields[2 * words.length]),
      isInstance: header.includes(INSTANCE_POINTER),
      isOffensive,
    },
  ];
}

/** Maps "lemma senseNumber" to the sense's occurrences in a tagged corpus. */
function readTagCounts(directory: string, { synsetTypes }: Category): Map<string, number> {
  const tagCounts = new Map<string, number>();
  for (const record of readRecords(directory, 'cntlist.rev')) {
    const [lemma, lexicalSense, senseNumber, tagCount] = record.split(/[% ]/);
    if (synsetTypes.includes(lexicalSense[0])) {
      tagCounts.set(`${lemma} ${senseNumber}`, Number(tagCount));
    }
  }
  return tagCounts;
}

function readIrregularForms(directory: string, { fileSuffix }: Category): Map<string, string[]> {
  const entries = readRecords(directory, `${fileSuffix}.exc`).flatMap((record) => {
    const [form, ...lemmas] = record.split(' ');
    return lemmas.filter((lemma) => lemma !== form).map((lemma): [string, string] => [lemma, form]);
  });
  return groupValues(entries);
}

/**
 * Ranks senses with few tagged occurrences, which WordNet orders arbitrarily: its first TUNA is a
 * cactus. A main sense has many relations, and `lemma` is the first word of its synset.
 */
function scoreProminence(
  { words, pointerCount }: Synset,
  lemma: string,
  senseIndex: number,
): number {
  const centrality = Math.log2(1 + pointerCount);
  return (words[0] === lemma ? centrality : centrality / 2) + 1 / (senseIndex + 1);
}

function readCategory(directory: string, category: Category): WordNetSense[] {
  const synsets = Object.fromEntries(
    readRecords(directory, `data.${category.fileSuffix}`).map(parseSynset),
  );
  const tagCounts = readTagCounts(directory, category);
  const irregularForms = readIrregularForms(directory, category);

  return readRecords(directory, `index.${category.fileSuffix}`).flatMap((record) => {
    const [lemma, , synsetCount, ...fields] = record.trim().split(' ');
    // The index is in lowercase, while a synset capitalizes names and abbreviations.
    const senses = fields
      .slice(-Number(synsetCount))
      .map((offset, index) => ({
        ...synsets[offset],
        tagCount: tagCounts.get(`${lemma} ${index + 1}`) ?? 0,
      }))
      .filter(({ words, isInstance }) => words.includes(lemma) && !isInstance);
    if (senses.length === 0 || !/^[a-z]+$/.test(lemma)) {
      return [];
    }
    const scores = senses.map((sense, index) =>
      sense.isOffensive ? 0 : sense.tagCount + scoreProminence(sense, lemma, index),
    );
    const best = senses[scores.indexOf(Math.max(...scores))];
    return {
      lemma,
      partOfSpeech: category.partOfSpeech,
      gloss: best.isOffensive ? OFFENSIVE_SENSE_GLOSS : cleanWordNetGloss(best.definition),
      weight:
        category.weightFactor *
        senses.reduce((sum, { tagCount }) => sum + tagCount + SENSE_BONUS, 0),
      irregularForms: irregularForms.get(lemma) ?? [],
    };
  });
}

export function readWordNet(debianDirectory: string): WordNetSense[] {
  const directory = path.join(debianDirectory, WORDNET_DIRECTORY);
  return CATEGORIES.flatMap((category) => readCategory(directory, category)).filter(
    ({ gloss }) => gloss !== '',
  );
}
