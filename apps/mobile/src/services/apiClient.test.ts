import { z } from 'zod';

import { createApiClient } from './apiClient';

function postRequest() {
  const apiClient = createApiClient({
    serverUrl: 'https://server.test',
    getInstallId: async () => 'install',
  });
  return apiClient.postJson('/balance', { utcOffsetMinutes: 60 }, z.object({}));
}

function mockResponse(status, body) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(body, { status }));
}

test('adds the installId to the body', async () => {
  const fetchMock = mockResponse(200, '{}');

  await postRequest();

  expect(JSON.parse(fetchMock.mock.lastCall[1].body)).toEqual({
    installId: 'install',
    utcOffsetMinutes: 60,
  });
});

test("rejects with the server's error code", async () => {
  mockResponse(402, '{"code":"no_credit","message":""}');

  await expect(postRequest()).rejects.toMatchObject({ code: 'no_credit' });
});

test("treats a proxy's error page as a network failure", async () => {
  mockResponse(502, '<html></html>');

  await expect(postRequest()).rejects.toMatchObject({ code: 'network' });
});
