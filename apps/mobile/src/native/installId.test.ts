import * as fileSystem from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import * as keychain from 'react-native-keychain';
import { version as getUuidVersion } from 'uuid';

import { getInstallId } from './installId';

const mockFiles = new Map();
const mockKeychainItems = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/files',
  exists: async (path) => mockFiles.has(path),
  mkdir: async () => {},
  moveFile: async (source, destination) => {
    mockFiles.set(destination, mockFiles.get(source));
    mockFiles.delete(source);
  },
  readFile: jest.fn(async (path) => mockFiles.get(path)),
  unlink: async (path) => mockFiles.delete(path),
  writeFile: jest.fn(async (path, content) => mockFiles.set(path, content)),
}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK: 'AccessibleAfterFirstUnlock' },
  getGenericPassword: jest.fn(
    async ({ service }) =>
      mockKeychainItems.has(service) && { password: mockKeychainItems.get(service) },
  ),
  setGenericPassword: jest.fn(async (_username, password, { service }) =>
    mockKeychainItems.set(service, password),
  ),
}));

const STORED_ID = '7d444840-9dc0-41d1-b245-5ffdce74fad2';

describe.each([
  {
    platform: 'ios',
    storage: mockKeychainItems,
    key: 'app.wordfinder.installId',
    readMock: keychain.getGenericPassword,
    writeMock: keychain.setGenericPassword,
  },
  {
    platform: 'android',
    storage: mockFiles,
    key: '/files/backup/install-id',
    readMock: fileSystem.readFile,
    writeMock: fileSystem.writeFile,
  },
])('on $platform', ({ platform, storage, key, readMock, writeMock }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    storage.clear();
  });

  test('creates a random UUID', async () => {
    expect(getUuidVersion(await getInstallId())).toBe(4);
  });

  test('stores the id that it creates', async () => {
    const installId = await getInstallId();

    expect([...storage]).toEqual([[key, installId]]);
  });

  test('returns the stored id', async () => {
    storage.set(key, STORED_ID);

    expect(await getInstallId()).toBe(STORED_ID);
  });

  test('gives concurrent first callers the same id', async () => {
    const [firstId, secondId] = await Promise.all([getInstallId(), getInstallId()]);

    expect(secondId).toBe(firstId);
  });

  test('replaces a stored value that is not a UUID', async () => {
    storage.set(key, '');

    expect(getUuidVersion(await getInstallId())).toBe(4);
  });

  test('keeps the stored id after a failed read', async () => {
    storage.set(key, STORED_ID);
    readMock.mockRejectedValueOnce(new Error('Storage is locked.'));

    await expect(getInstallId()).rejects.toThrow('Storage is locked.');
    expect(await getInstallId()).toBe(STORED_ID);
  });

  test('returns no id that it failed to store', async () => {
    writeMock.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(getInstallId()).rejects.toThrow('ENOSPC');
  });
});
