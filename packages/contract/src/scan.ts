import { z } from 'zod';
import { balanceRequestSchema, balanceSchema } from './balance';
import { languageSchema } from './fields';

const BOARD_SIZE = 15;

/** The length of a 6 MB file in base64. */
export const MAX_IMAGE_BASE64_LENGTH = 8_000_000;

/** The app cancels a scan that has no result after this duration, retries included. */
export const SCAN_TIMEOUT_MS = 20_000;

/** A cell whose confidence is below this value is shown to the player for review. */
export const UNCERTAIN_CELL_THRESHOLD = 0.9;

const requestIdSchema = z.uuid().describe('Identifies one scan. A transport retry reuses it.');

export const scanRequestSchema = balanceRequestSchema.extend({
  requestId: requestIdSchema,
  language: languageSchema,
  imageBase64: z
    .string()
    .min(1)
    .max(MAX_IMAGE_BASE64_LENGTH)
    .describe('A JPEG, PNG or WebP file in base64, without a `data:` prefix.'),
  entitlementProof: z
    .string()
    .optional()
    .describe('Grants nothing: entitlement is read from the ledger.'),
});

const confidenceSchema = z.number().min(0).max(1);

const boardReadingSchema = z.object({
  grid: z
    .array(z.array(z.string()).length(BOARD_SIZE))
    .length(BOARD_SIZE)
    .describe(
      'Rows of cells: "" is empty, "A" or "CH" is a tile, lowercase is a blank with its letter, "?" is a blank without one.',
    ),
  confidence: confidenceSchema,
  cellConfidences: z.array(z.array(confidenceSchema).length(BOARD_SIZE)).length(BOARD_SIZE),
  corners: z
    .array(z.object({ x: z.number(), y: z.number() }))
    .length(4)
    .describe(
      'The outer corners of `grid`, clockwise from its first cell, as fractions of the width and height of the upright image.',
    ),
  rack: z.array(z.string()).nullable().describe('The rack of a screenshot. "#" is a blank.'),
  layout: z
    .array(z.string().length(BOARD_SIZE))
    .length(BOARD_SIZE)
    .readonly()
    .nullable()
    .describe(
      'The premium squares of a screenshot: d and t multiply a letter, D and T a word, and "." is none.',
    ),
});

const creditSourceSchema = z.enum(['free', 'subscription', 'pack']);

export const scanResponseSchema = boardReadingSchema.extend({
  usedCredit: creditSourceSchema,
  balance: balanceSchema,
});

export const cancelScanRequestSchema = balanceRequestSchema.extend({ requestId: requestIdSchema });

export const cancelScanResponseSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('cancelled'), balance: balanceSchema }),
  scanResponseSchema.extend({ outcome: z.literal('delivered') }),
]);

export type ScanRequest = z.infer<typeof scanRequestSchema>;
export type BoardReading = z.infer<typeof boardReadingSchema>;
export type CreditSource = z.infer<typeof creditSourceSchema>;
export type ScanResponse = z.infer<typeof scanResponseSchema>;
export type CancelScanRequest = z.infer<typeof cancelScanRequestSchema>;
export type CancelScanResponse = z.infer<typeof cancelScanResponseSchema>;
