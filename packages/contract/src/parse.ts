import { z } from 'zod';

import { installIdSchema, languageSchema } from './fields';

export const MAX_PARSE_TEXT_LENGTH = 300;

const MAX_WORD_LENGTH = 15;

const lengthSchema = z.int().min(2).max(MAX_WORD_LENGTH);
const countSchema = z.int().min(0).max(MAX_WORD_LENGTH);
const lettersSchema = z.string().regex(/^[A-ZÅÄÆÇÑÖØÜ]+$/);
const isNegatedSchema = z.boolean().optional();

/** Mirrors the engine's `WordFilter`, which documents each member. */
const wordFilterSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('length'), lengths: z.array(lengthSchema).min(1) }),
  z.object({
    type: z.literal(['startsWith', 'endsWith', 'substring']),
    alternatives: z.array(lettersSchema).min(1),
    isNegated: isNegatedSchema,
  }),
  z.object({ type: z.literal(['contains', 'excludes', 'onlyLetters']), letters: lettersSchema }),
  z.object({ type: z.literal('pattern'), pattern: z.string().regex(/^[A-ZÅÄÆÇÑÖØÜ?*]+$/) }),
  z.object({
    type: z.literal('letterAt'),
    index: z.int().gte(-MAX_WORD_LENGTH).lt(MAX_WORD_LENGTH),
    letters: lettersSchema,
    isNegated: isNegatedSchema,
  }),
  z.object({
    type: z.literal('letterCount'),
    letters: lettersSchema,
    minCount: countSchema,
    maxCount: countSchema,
  }),
  z.object({
    type: z.literal('shape'),
    shape: z.enum([
      'doubleLetter',
      'startsWithDoubleLetter',
      'endsWithDoubleLetter',
      'repeatedLetter',
      'sameFirstAndLastLetter',
      'palindrome',
    ]),
    isNegated: isNegatedSchema,
  }),
]);

export const parseRequestSchema = z.object({
  installId: installIdSchema,
  /** The language of the active dictionary. `text` may be written in any supported language. */
  language: languageSchema,
  text: z.string().trim().min(1).max(MAX_PARSE_TEXT_LENGTH),
});

/**
 * `filters` and `rack` define the search. `startsWith`, `minLen`, `maxLen`, `pattern` and
 * `mustContain` summarize, in lowercase, the part of `filters` that they can express.
 */
export const parseResponseSchema = z.object({
  startsWith: z.string(),
  minLen: lengthSchema,
  maxLen: lengthSchema,
  pattern: z.string(),
  mustContain: z.string(),
  filters: z.array(wordFilterSchema),
  /** Folded letters, with `#` for a blank. */
  rack: z
    .string()
    .regex(/^[A-ZÅÄÆÇÑÖØÜ#]{1,15}$/)
    .optional(),
  /** The words of `text` that contributed to no filter and are not filler, as typed and in order. */
  unrecognizedWords: z.array(z.string()),
});

export type ParseRequest = z.infer<typeof parseRequestSchema>;
export type ParseResponse = z.infer<typeof parseResponseSchema>;
