import { randomUUID } from 'node:crypto';

import { createImageBase64 } from './images';

/** Creates one install of the app. `post(path, body)` resolves to `{ status, body }`. */
export function createTestClient(post) {
  const installId = randomUUID();
  const postAsInstall = (path, fields) => post(path, { installId, utcOffsetMinutes: 0, ...fields });
  const submitReceipt = (store, productId, receipt) =>
    postAsInstall('/purchases', { store, productId, receipt });

  return {
    installId,
    submitReceipt,
    requestBalance: (fields) => postAsInstall('/balance', fields),
    getBalance: async (fields) => (await postAsInstall('/balance', fields)).body,
    requestScan: (fields) =>
      postAsInstall('/scan', {
        requestId: randomUUID(),
        language: 'en',
        imageBase64: createImageBase64(),
        ...fields,
      }),
    cancelScan: (requestId) => postAsInstall('/scan/cancel', { requestId }),
    parseText: (text) => post('/parse', { installId, language: 'en', text }),
    purchaseProduct: (productId, transactionId = '1') =>
      submitReceipt('apple', productId, `dev:${productId}:${transactionId}`),
    refundProduct: (productId, transactionId = '1') =>
      submitReceipt('apple', productId, `dev:${productId}:${transactionId}:refunded`),
  };
}

export function createHttpClient(serverUrl, signal) {
  return createTestClient((path, body) => postJson(serverUrl + path, body, signal));
}

export async function postJson(url, body, signal) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
    signal,
  });
  return { status: response.status, body: await response.json() };
}
