import { expect } from '@playwright/test';

import { test } from '../AppDriver';
import { enterGuesses } from '../flows/dailyFive';

test('acceptance 3: every candidate fits a green C and a yellow A in CRANE', async ({ app }) => {
  await enterGuesses(app, { CRANE: 'G-Y--' });

  const candidates = app.getControl(/^All matches/, 'group').getByRole('button');
  await expect(candidates.first()).toHaveText(/^C.*A/);
  const candidateCount = parseInt(await app.getText(/words left$/).innerText());
  while ((await candidates.count()) < candidateCount) {
    await app.tapControl('Show more');
  }
  const words = await candidates.allInnerTexts();
  expect(words.filter((word) => !/^(?=.*A)C[^RNE][^ARNE][^RNE]{2}$/.test(word))).toEqual([]);
});

test('acceptance 4: contradictory colours match no word', async ({ app }) => {
  await enterGuesses(app, { CRANE: 'G----', MOIST: 'G----' });

  await expect(app.getText(/^No words match/)).toBeVisible();
});

test('Fewest guesses offers a word that only splits the candidates', async ({ app }) => {
  await enterGuesses(app, { TRILL: '--GGG' });

  await app.tapControl('Fewest guesses', 'tab');

  await expect(app.getText('Just for clues').first()).toBeVisible();
});

test('hints replace the candidates, also after a restart', async ({ app }) => {
  await enterGuesses(app, { CRANE: 'G-Y--' });
  await app.tapControl('Hints only', 'checkbox');

  await app.restartApp();
  await app.openTool('dailyFive');
  await app.tapControl(/^A letter/);

  await expect(app.getText(/^It has the letter/)).toBeVisible();
  await expect(app.getControl(/^All matches/, 'group')).toBeHidden();
});
