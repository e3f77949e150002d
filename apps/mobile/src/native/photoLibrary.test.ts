import { unlink } from '@dr.pogodin/react-native-fs';
import { NativeModules } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';

import { createPhotoLibrary } from './photoLibrary';

jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.ExifAndroid = { readOrientation: jest.fn() };
  return reactNative;
});
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => true,
  readFile: async () => '/9j/',
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));

function createImage(width, height) {
  return {
    width,
    height,
    resizeAsync: async (newWidth, newHeight) => createImage(newWidth, newHeight),
    rotateAsync: async () => createImage(height, width),
    saveToTemporaryFileAsync: async () => '/cache/encoded.jpg',
    dispose: () => {},
  };
}

function pickPhoto({ width, height, rotationDegrees = 0 }) {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///cache/picked.jpg' }] });
  Images.loadFromFileAsync.mockResolvedValue(createImage(width, height));
  NativeModules.ExifAndroid.readOrientation.mockResolvedValue({
    isFlipped: false,
    rotationDegrees,
  });
  return createPhotoLibrary().pickPhoto();
}

beforeEach(() => jest.clearAllMocks());

test('scales the longer side down to 1600 pixels', async () => {
  expect(await pickPhoto({ width: 4000, height: 3000 })).toEqual({
    base64: '/9j/',
    width: 1600,
    height: 1200,
  });
});

test('does not enlarge a small photo', async () => {
  expect(await pickPhoto({ width: 800, height: 600 })).toMatchObject({ width: 800, height: 600 });
});

test('applies the EXIF rotation', async () => {
  const photo = await pickPhoto({ width: 800, height: 600, rotationDegrees: 90 });

  expect(photo).toMatchObject({ width: 600, height: 800 });
});

test('deletes its temporary files', async () => {
  await pickPhoto({ width: 800, height: 600 });

  expect(unlink.mock.calls).toEqual([['/cache/encoded.jpg'], ['/cache/picked.jpg']]);
});

test('resolves to null when the player cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await createPhotoLibrary().pickPhoto()).toBeNull();
});
