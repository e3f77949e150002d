import { writeFile } from '@dr.pogodin/react-native-fs';

import { createFileStore } from './fileStore';

const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  exists: async (path) => mockFiles.has(path),
  mkdir: async () => {},
  moveFile: async (source, destination) => {
    if (mockFiles.has(destination)) {
      throw new Error('EEXIST');
    }
    mockFiles.set(destination, mockFiles.get(source));
    mockFiles.delete(source);
  },
  readFile: async (path) => mockFiles.get(path),
  unlink: async (path) => {
    if (!mockFiles.delete(path)) {
      throw new Error('ENOENT');
    }
  },
  writeFile: jest.fn(async (path, content) => mockFiles.set(path, content)),
}));

const files = createFileStore();

beforeEach(() => mockFiles.clear());

test('overwrites an existing file', async () => {
  await files.writeBase64('photos/1.jpg', 'b2xk');

  await files.writeBase64('photos/1.jpg', 'bmV3');

  expect(await files.readBase64('photos/1.jpg')).toBe('bmV3');
});

test('leaves no file when the disk fills during a write', async () => {
  writeFile.mockImplementationOnce(async (path) => {
    mockFiles.set(path, 'bm');
    throw new Error('ENOSPC');
  });

  await expect(files.writeBase64('photos/1.jpg', 'bmV3')).rejects.toThrow('ENOSPC');
  expect(mockFiles.size).toBe(0);
});

test('accepts the deletion of a missing file', async () => {
  await expect(files.deleteFile('photos/1.jpg')).resolves.toBeUndefined();
});
