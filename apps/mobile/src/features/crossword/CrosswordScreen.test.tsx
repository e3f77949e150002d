import { enterText, pressControl, renderScreen } from '../../../test/renderScreen';
import { expectListedWords } from '../../../test/results';

const words = ['CADET', 'CAT', { word: 'COAST', tier: 0 }];

test('lists common matches first', async () => {
  await renderScreen('crossword', { words });

  await enterText('Pattern', 'c…t');

  await expectListedWords(['COAST', 'CADET']);
});

test('limits a pattern to the chosen length', async () => {
  await renderScreen('crossword', { words });
  await enterText('Pattern', 'C*');

  await pressControl('Any length');
  await pressControl('3 letters', 'checkbox');

  await expectListedWords(['CAT']);
});

test('offers to remove a length that leaves no word', async () => {
  await renderScreen('crossword', { words, params: { text: 'CO*', options: { length: 9 } } });

  await pressControl('Allow any length');

  await expectListedWords(['COAST']);
});
