import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

import type { Assets } from '../services/storage';

export function createBundledAssets(): Assets {
  return {
    readBase64: (path) =>
      Platform.OS === 'ios'
        ? readFile(`${MainBundlePath}/${path}`, 'base64')
        : readFileAssets(path, 'base64'),
  };
}
