import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';

import { NativeExifAndroid } from '../../specs/NativeExifAndroid';
import type { Photo, PhotoLibrary } from '../services/camera';
import { convertFileUriToPath, deleteFileIfExists } from './fileSystem';
import { encodePhoto } from './photoEncoding';

async function pickPhoto(): Promise<Photo | null> {
  const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
  if (response.didCancel) {
    return null;
  }
  const uri = response.assets?.[0]?.uri;
  if (uri === undefined) {
    throw new Error(`launchImageLibrary returned no asset: errorCode is ${response.errorCode}.`);
  }

  // The picker returns a copy in the app's cache, with the original's metadata.
  const path = convertFileUriToPath(uri);
  try {
    const orientation = await NativeExifAndroid?.readOrientation(path);
    return await encodePhoto(await Images.loadFromFileAsync(path), orientation);
  } finally {
    await deleteFileIfExists(path);
  }
}

export function createPhotoLibrary(): PhotoLibrary {
  return { pickPhoto };
}
