import { setUpTestServer } from '../../test/testServer';

const EXAMPLE_TEXT = '6-letter words ending in ing with a Q';

const server = setUpTestServer();
let client;

beforeEach(() => {
  client = server.createClient();
});

test('requires a subscription, which a pack does not replace', async () => {
  await client.purchaseProduct('scans_10');

  const response = await client.parseText(EXAMPLE_TEXT);

  expect(response).toMatchObject({ status: 402, body: { code: 'subscription_required' } });
});

describe('for a subscriber', () => {
  beforeEach(() => client.purchaseProduct('ultra_monthly'));

  test('converts the text into filters', async () => {
    const response = await client.parseText(EXAMPLE_TEXT);

    expect(response.body).toMatchObject({
      startsWith: '',
      minLen: 6,
      maxLen: 6,
      pattern: '*ing',
      mustContain: 'q',
      unrecognizedWords: [],
    });
  });

  test('refuses text that is not a word search', async () => {
    const response = await client.parseText('what is the weather like tomorrow');

    expect(response).toMatchObject({ status: 422, body: { code: 'not_a_word_search' } });
  });

  test('names the limit of a text that is too long', async () => {
    const response = await client.parseText('a'.repeat(301));

    expect(response.status).toBe(400);
    expect(response.body.message).toMatch(/text.*300/);
  });
});
