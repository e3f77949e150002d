import { del as deleteValue, get as getValue, set as setValue } from 'idb-keyval';

import type { Assets, DocumentPicker, FileStore } from '../src/services/storage';
import { pickFile, readBlobAsBase64 } from './preview/browserFiles';

export const httpAssets: Assets = {
  async readBase64(path) {
    const response = await fetch(`/${path}`);
    if (!response.ok) {
      throw new Error(`GET /${path} returned status ${response.status}.`);
    }
    return readBlobAsBase64(await response.blob());
  },
};

export const indexedDbFileStore: FileStore = {
  async readBase64(path) {
    const base64 = await getValue<string>(path);
    if (base64 === undefined) {
      throw new Error(`No file exists at "${path}".`);
    }
    return base64;
  },
  writeBase64: (path, base64) => setValue(path, base64),
  deleteFile: (path) => deleteValue(path),
};

export const browserDocumentPicker: DocumentPicker = {
  async pickTextFile() {
    const file = await pickFile('text/*');
    return (
      file && { name: file.name, byteCount: file.size, readBase64: () => readBlobAsBase64(file) }
    );
  },
};
