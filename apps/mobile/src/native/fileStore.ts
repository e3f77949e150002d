import { DocumentDirectoryPath, readFile } from '@dr.pogodin/react-native-fs';

import type { FileStore } from '../services/storage';
import { deleteFileIfExists, writeCompleteFile } from './fileSystem';

/** `AppDelegate.swift` and the Android backup rules exclude these paths from backups. */
function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

export function createFileStore(): FileStore {
  return {
    readBase64: (path) => readFile(resolvePath(path), 'base64'),
    writeBase64: (path, base64) => writeCompleteFile(resolvePath(path), base64, 'base64'),
    deleteFile: (path) => deleteFileIfExists(resolvePath(path)),
  };
}
