import { readFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { createDocumentPicker } from './documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(),
  stat: async () => ({ size: 12 }),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///app%20cache/picked.txt' }],
  pick: jest.fn(),
  types: { plainText: 'text/plain' },
}));

function pickFile(platform, response) {
  jest.replaceProperty(Platform, 'OS', platform);
  pick.mockResolvedValue([{ name: 'words.txt', ...response }]);
  return createDocumentPicker().pickTextFile();
}

test('resolves to null when the player cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await createDocumentPicker().pickTextFile()).toBeNull();
});

test('reads a cached copy on iOS', async () => {
  const document = await pickFile('ios', { uri: 'file:///inbox/words.txt', size: 12 });

  await document.readBase64();

  expect(readFile).toHaveBeenLastCalledWith('/app cache/picked.txt', 'base64');
});

test('reads the content URI on Android', async () => {
  const document = await pickFile('android', { uri: 'content://downloads/1', size: 12 });

  await document.readBase64();

  expect(readFile).toHaveBeenLastCalledWith('content://downloads/1', 'base64');
});

test('measures a file whose Android provider reports no size', async () => {
  const document = await pickFile('android', { uri: 'content://cloud/1', size: null });

  expect(document.byteCount).toBe(12);
});
