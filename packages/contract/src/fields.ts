import { z } from 'zod';

export const installIdSchema = z
  .uuid()
  .describe('The random id of one install. It spends paid credits, so it must stay secret.');

export const languageSchema = z.enum([
  'en',
  'es',
  'fr',
  'de',
  'it',
  'pt',
  'ro',
  'nl',
  'no',
  'sv',
  'da',
]);

export const utcOffsetMinutesSchema = z
  .int()
  .min(-720)
  .max(840)
  .describe('Minutes east of UTC on the device: 60 in Berlin in winter.');

export const timestampSchema = z.iso.datetime();
