import { execFileSync } from 'node:child_process';
import path from 'node:path';
import {
  searchGuesses,
  weighWords,
  type AnswerPrior,
  type DailyModel,
  type RatedGuess,
  type SearchLimits,
  type WeightedWord,
} from '@word-finder/engine/daily';
import { runSteps } from '@word-finder/engine/lexicon';
import { LANGUAGE_CODES, type LanguageCode } from '@word-finder/engine/rules';
import { CATALOG } from '../catalog';
import { readCompiledList } from '../compiledLists';
import { writeJson } from '../textFiles';
import { createEnglishPrior } from './englishPrior';

const ENGINE_DIRECTORY = path.join(__dirname, '../../../../packages/engine');
const MODELS_PATH = 'src/daily/models.json';

/** Outside English, a tier is already a band of frequency ranks. */
const TIER_PRIOR: AnswerPrior = {
  tierWeights: [1, 0.8, 0.45, 0.2, 0.15, 0.05, 0.02, 0.01],
  overrides: [],
};

const ENGLISH_LIMITS: SearchLimits = { sampleSize: 3000, probeCount: 100, resultCount: 16 };
/** The search is quadratic in `sampleSize`, and `TIER_PRIOR` is too coarse to gain from a larger one. */
const DEFAULT_LIMITS: SearchLimits = { sampleSize: 800, probeCount: 200, resultCount: 16 };
/** More than the app shows, because a smaller list may lack some. */
const OPENING_COUNT = 12;
/** A word of lower weight is seldom an answer, and a puzzle may not accept it as a guess. */
const MIN_COMMON_WEIGHT = 0.4;

function findOpenings(
  words: readonly WeightedWord[],
  limits: SearchLimits,
  isHardMode: boolean,
): RatedGuess[] {
  const commonWords = words.filter(({ weight }) => weight >= MIN_COMMON_WEIGHT);
  const search = { candidates: commonWords, allowedGuesses: commonWords, rowIndex: 0, isHardMode };
  return runSteps(searchGuesses(search, limits))
    .slice(0, OPENING_COUNT)
    .map(({ word, cost }) => ({ word, cost: Number(cost.toFixed(3)) }));
}

function createModel(language: LanguageCode, debianDirectory: string): DailyModel {
  const [{ id }] = CATALOG.filter((dictionary) => dictionary.language === language);
  const lexicon = readCompiledList(id);
  const prior = language === 'en' ? createEnglishPrior(lexicon, debianDirectory) : TIER_PRIOR;
  const words = weighWords(lexicon, prior).filter(({ isOffensive }) => !isOffensive);
  const limits = language === 'en' ? ENGLISH_LIMITS : DEFAULT_LIMITS;
  return {
    prior,
    openings: findOpenings(words, limits, false),
    hardModeOpenings: findOpenings(words, limits, true),
  };
}

/** Writes each language's answer prior and opening guesses, from its first compiled list. */
export function buildDailyModels(debianDirectory: string): void {
  const models = LANGUAGE_CODES.map((language) => [
    language,
    createModel(language, debianDirectory),
  ]);
  writeJson(ENGINE_DIRECTORY, MODELS_PATH, Object.fromEntries(models));
  // The file lies among the sources, whose format is checked.
  execFileSync('npx', ['prettier', '--write', MODELS_PATH], { cwd: ENGINE_DIRECTORY });
}
