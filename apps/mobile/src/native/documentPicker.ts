import { readFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker, PickedDocument } from '../services/storage';
import { convertFileUriToPath } from './fileSystem';

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked.txt' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // `copy.copyError` is omitted because it can contain the file name.
    throw new Error('keepLocalCopy failed for the picked document.');
  }
  return convertFileUriToPath(copy.localUri);
}

async function openDocument({ uri, name, size }: DocumentPickerResponse): Promise<PickedDocument> {
  if (Platform.OS === 'android' && size !== null) {
    return { name: name ?? '', byteCount: size, readBase64: () => readFile(uri, 'base64') };
  }
  // iOS soon deletes the file at `uri`, and some Android providers report no size.
  const path = await copyToCache(uri);
  const { size: byteCount } = await stat(path);
  return { name: name ?? '', byteCount, readBase64: () => readFile(path, 'base64') };
}

async function pickTextFile(): Promise<PickedDocument | null> {
  try {
    const [response] = await pick({ type: types.plainText });
    return await openDocument(response);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export function createDocumentPicker(): DocumentPicker {
  return { pickTextFile };
}
