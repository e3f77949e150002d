import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import {
  enterText,
  pressControl,
  renderApp,
  renderScreen,
  restartApp,
} from '../../../test/renderScreen';
import { expectListedWords } from '../../../test/results';
import { saveQuery } from '../../database/queries';

async function renderHistoryWithQuery(overrides = {}) {
  const services = await createTestServices({ wordsByDictionary: { 'fr-casual': ['AMI', 'MAI'] } });
  await saveQuery(services.database, {
    tool: 'wordFinder',
    text: 'AIM',
    options: {},
    dictionaryId: 'en-tournament',
    createdAt: Date.now(),
    ...overrides,
  });
  await renderApp(services, 'history');
}

async function deleteRow(name) {
  await fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('records a query when its screen closes', async () => {
  const services = await renderScreen('anagram');
  await enterText('Letters', 'LISTEN');

  await restartApp(services, 'history');

  expect(await screen.findByText('LISTEN')).toBeOnTheScreen();
});

test('restores the rack, filters and dictionary of a query', async () => {
  await renderHistoryWithQuery({
    dictionaryId: 'fr-casual',
    options: { filters: [{ type: 'startsWith', alternatives: ['M'] }] },
  });

  await pressControl(/^AIM/);

  await expectListedWords(['MAI']);
});

test('titles an older section with its date', async () => {
  await renderHistoryWithQuery({ createdAt: new Date(2020, 2, 5, 12).getTime() });

  expect(await screen.findByText('March 5, 2020')).toBeOnTheScreen();
});

test('deletes one row', async () => {
  await renderHistoryWithQuery();

  await deleteRow(/^AIM/);

  expect(await screen.findByText('No searches yet')).toBeOnTheScreen();
});

test('restores a deleted row with Undo', async () => {
  await renderHistoryWithQuery();
  await deleteRow(/^AIM/);
  await screen.findByText('No searches yet');

  await pressControl('Undo');

  expect(await screen.findByText('AIM')).toBeOnTheScreen();
});

test('clears all rows after a confirmation', async () => {
  await renderHistoryWithQuery();

  await pressControl('Clear all');
  await pressControl('Clear history');

  expect(await screen.findByText('No searches yet')).toBeOnTheScreen();
});

test('keeps the rows if the confirmation is cancelled', async () => {
  await renderHistoryWithQuery();

  await pressControl('Clear all');
  await pressControl('Cancel');

  expect(screen.getByText('AIM')).toBeOnTheScreen();
});
