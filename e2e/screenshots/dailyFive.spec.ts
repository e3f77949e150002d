import { enterGuesses } from '../flows/dailyFive';
import { defineScenes } from './defineScenes';

defineScenes([
  { name: 'daily-empty', arrange: (app) => enterGuesses(app, {}) },
  { name: 'daily-typing', arrange: (app) => enterGuesses(app, { CRA: '' }) },
  {
    name: 'daily-candidates',
    isMain: true,
    arrange: (app) => enterGuesses(app, { CRANE: 'G-Y--' }),
  },
  { name: 'daily-one-left', arrange: (app) => enterGuesses(app, { FJORX: 'GGGG-' }) },
  {
    name: 'daily-no-match',
    arrange: (app) => enterGuesses(app, { CRANE: 'G----', MOIST: 'G----' }),
  },
  { name: 'daily-solved', arrange: (app) => enterGuesses(app, { MOIST: '-----', CRANE: 'GGGGG' }) },
  {
    name: 'daily-six-rows',
    arrange: (app) =>
      enterGuesses(app, { FUZZY: '', JUMPY: '', MUMMY: '', PUPPY: '', GUPPY: '', BUGGY: '' }),
  },
  {
    name: 'daily-fewest-guesses',
    async arrange(app) {
      await enterGuesses(app, { TRILL: '--GGG' });
      await app.tapControl('Fewest guesses', 'tab');
      await app.getControl(/^Use:/).first().waitFor();
    },
  },
  {
    name: 'daily-hints-high-contrast',
    async arrange(app) {
      await app.tapControl('Settings');
      await app.getText('High-contrast clues').click();
      await app.tapControl('Back');
      await enterGuesses(app, { CRANE: 'G-Y--' });
      await app.tapControl('Hints only', 'checkbox');
      await app.tapControl(/^A letter/);
    },
  },
]);
