import { DocumentDirectoryPath, exists, readFile } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { v4 as generateUuid, validate as isUuid } from 'uuid';

import { writeCompleteFile } from './fileSystem';

interface InstallIdStorage {
  readId(): Promise<string | null>;
  writeId(installId: string): Promise<void>;
}

const KEYCHAIN_SERVICE = 'app.wordfinder.installId';

/** The one file that the Android backup rules include. */
const BACKUP_FILE_PATH = `${DocumentDirectoryPath}/backup/install-id`;

/** An iOS Keychain item outlives the app, and an encrypted backup moves it to a new device. */
const keychainStorage: InstallIdStorage = {
  async readId() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },
  async writeId(installId) {
    await setGenericPassword('installId', installId, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK,
    });
  },
};

/** Android deletes Keystore keys with the app, so only a backup can restore the id. */
const backupFileStorage: InstallIdStorage = {
  readId: async () =>
    (await exists(BACKUP_FILE_PATH)) ? readFile(BACKUP_FILE_PATH, 'utf8') : null,
  writeId: (installId) => writeCompleteFile(BACKUP_FILE_PATH, installId, 'utf8'),
};

async function readOrCreateInstallId(): Promise<string> {
  const storage = Platform.OS === 'ios' ? keychainStorage : backupFileStorage;
  const storedId = await storage.readId();
  if (storedId !== null && isUuid(storedId)) {
    return storedId;
  }
  const installId = generateUuid();
  await storage.writeId(installId);
  return installId;
}

/** Shared by concurrent callers, which would otherwise each create an id. */
let pendingInstallId: Promise<string> | null = null;

/**
 * Returns the random UUID of this install, creating it on first use. Rejects if storage fails,
 * because a substitute id would lose the credits that the server links to the stored one.
 */
export function getInstallId(): Promise<string> {
  pendingInstallId ??= readOrCreateInstallId().finally(() => {
    pendingInstallId = null;
  });
  return pendingInstallId;
}
