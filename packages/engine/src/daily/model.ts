import type { LanguageCode } from '../rules/languages';
import type { RatedGuess } from './guessSearch';
import models from './models.json';
import type { AnswerPrior } from './prior';

export interface DailyModel {
  prior: AnswerPrior;
  /** The best first guesses, from a wider search than a phone has time for. */
  openings: RatedGuess[];
  hardModeOpenings: RatedGuess[];
}

/** Written by `npm run dictionaries:build`. All of a language's lists, imported ones too, share one. */
export const DAILY_MODELS: Record<LanguageCode, DailyModel> = models;
