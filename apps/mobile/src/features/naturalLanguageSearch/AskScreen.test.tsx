import { screen, waitFor } from '@testing-library/react-native';

import { createBalance, createFakeBilling } from '../../../test/billing.fake';
import { createFailingRequest, PARSE_RESPONSE } from '../../../test/coachApi.fake';
import { enterText, pressControl, renderScreen } from '../../../test/renderScreen';
import { expectListedWords } from '../../../test/results';

const INPUT_LABEL = 'Describe the words you need';

async function submitRequest({ parseRequest = async () => PARSE_RESPONSE, isOnline = true } = {}) {
  const services = await renderScreen('ask', {
    words: ['JOKING', 'JOKED', 'SING'],
    isSubscriber: true,
    isOnline,
    coachApi: { parseRequest },
  });
  await enterText(INPUT_LABEL, 'ending in ing with a k');
  await pressControl('Search');
  return services;
}

test('shows a non-subscriber what Ask does', async () => {
  await renderScreen('ask');

  expect(screen.getByRole('button', { name: 'See Ultra' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(INPUT_LABEL)).not.toBeOnTheScreen();
});

test('lists the words that match the parsed filters', async () => {
  await submitRequest();

  await expectListedWords(['JOKING']);
});

test('limits the words to a parsed rack', async () => {
  await submitRequest({
    parseRequest: async () => ({ ...PARSE_RESPONSE, filters: [], rack: 'SIG#' }),
  });

  await expectListedWords(['SING']);
});

test('updates the results when a filter is removed', async () => {
  await submitRequest();

  await pressControl('Remove Has K');

  await expectListedWords(['JOKING', 'SING']);
});

test('updates the results when a filter is edited', async () => {
  await submitRequest();

  await pressControl('Ends with ING');
  await enterText('Ends with', 'ED');
  await pressControl('Done');

  await expectListedWords(['JOKED']);
});

test('adds a filter without a connection', async () => {
  await renderScreen('ask', { words: ['JOKING', 'SING'], isSubscriber: true, isOnline: false });

  await pressControl('Add filter');
  await pressControl('Letter at');
  await enterText('Letter at', 'I');
  await pressControl('Done');

  await expectListedWords(['SING']);
});

test('ignores the response to a dismissed request', async () => {
  const parseRequest = jest.fn(async () => PARSE_RESPONSE);
  const { device } = await submitRequest({ parseRequest, isOnline: false });
  await pressControl('Use filters instead');

  await device.setOnline(true);
  await waitFor(() => expect(parseRequest).toHaveBeenCalled());

  expect(screen.getByText('Try asking')).toBeOnTheScreen();
});

test('sends a paused request when the connection returns', async () => {
  const { device } = await submitRequest({ isOnline: false });
  await screen.findByText('Needs connection');

  await device.setOnline(true);

  await expectListedWords(['JOKING']);
});

test('names the words that were not understood', async () => {
  await submitRequest({
    parseRequest: async () => ({ ...PARSE_RESPONSE, unrecognizedWords: ['funny'] }),
  });

  expect(await screen.findByText(/We didn’t understand “funny”/)).toBeOnTheScreen();
});

test.each([
  ['not_a_word_search', 'That doesn’t look like a word search'],
  ['subscription_required', 'Ultra isn’t active'],
  ['rate_limited', 'Busy, try again'],
  ['network', 'Couldn’t read your request'],
])('explains the failure %s', async (code, expectedTitle) => {
  await submitRequest({ parseRequest: createFailingRequest(code) });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('returns to the filters when the text of a failed request is edited', async () => {
  await submitRequest({ parseRequest: createFailingRequest('network') });
  await screen.findByText('Couldn’t read your request');

  await enterText(INPUT_LABEL, '');

  expect(await screen.findByRole('button', { name: 'Add filter' })).toBeOnTheScreen();
});

test('locks Ask when the server reports that the cached subscription has ended', async () => {
  const { billing, database } = await renderScreen('ask', {
    isSubscriber: true,
    coachApi: { parseRequest: createFailingRequest('subscription_required') },
  });
  await enterText(INPUT_LABEL, 'palindromes');
  Object.assign(billing, createFakeBilling(database, createBalance({ subscriptionActive: false })));

  await pressControl('Search');

  expect(await screen.findByText('Search in your own words')).toBeOnTheScreen();
});

test('keeps an overlong request and names the limit', async () => {
  await renderScreen('ask', { isSubscriber: true });
  const text = 'a'.repeat(301);

  await enterText(INPUT_LABEL, text);

  expect(screen.getByText('Please shorten this to 300 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(text);
});
