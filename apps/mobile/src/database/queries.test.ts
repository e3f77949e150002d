import { firstValueFrom } from 'rxjs';

import { createLokiDatabase } from '../../dev/database.fake';
import { observeQueries, recordQuery } from './queries';

const HOUR_MS = 3_600_000;

async function recordTexts(texts, intervalMs) {
  const database = createLokiDatabase({ isPersistent: false });
  for (const [index, text] of texts.entries()) {
    await recordQuery(database, {
      tool: 'anagram',
      text,
      options: {},
      dictionaryId: 'en-tournament',
      createdAt: index * intervalMs,
    });
  }
  const queries = await firstValueFrom(observeQueries(database, 10));
  return queries.map(({ text }) => text);
}

test('moves a repeated query to the top instead of duplicating it', async () => {
  expect(await recordTexts(['CAT', 'DOG', 'CAT'], HOUR_MS)).toEqual(['CAT', 'DOG']);
});

test('replaces a prefix that was typed a moment earlier', async () => {
  expect(await recordTexts(['LIS', 'LISTEN'], 2000)).toEqual(['LISTEN']);
});

test('ignores a prefix that remains after deleting letters', async () => {
  expect(await recordTexts(['LISTEN', 'LIS'], 2000)).toEqual(['LISTEN']);
});

test('keeps a prefix that was a separate search', async () => {
  expect(await recordTexts(['CAT', 'CATS'], HOUR_MS)).toEqual(['CATS', 'CAT']);
});
