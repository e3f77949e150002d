import { useImperativeHandle, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import {
  MAX_PHOTO_SIDE_PIXELS,
  type Camera,
  type CameraViewProps,
  type Photo,
  type PhotoLibrary,
} from '../src/services/camera';
import { pickFile, readBlobAsBase64 } from './preview/browserFiles';
import { getControl } from './preview/controls';
import samplePhotoUrl from './samples/board-photo.jpg';

const JPEG_QUALITY = 0.85;
const PROMPT_STORAGE_KEY = 'hasPromptedForCamera';

async function convertToPhoto(image: Blob): Promise<Photo> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { base64: await readBlobAsBase64(jpeg), width, height };
}

function SampleCameraView({ ref }: CameraViewProps): ReactNode {
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => convertToPhoto(await (await fetch(samplePhotoUrl)).blob()),
  }));

  return (
    <Image source={{ uri: samplePhotoUrl }} resizeMode="contain" style={StyleSheet.absoluteFill} />
  );
}

/** A camera that always sees a rendered sample board. */
export const fakeCamera: Camera = {
  CameraView: SampleCameraView,
  async getAccess() {
    const permission = getControl('cameraPermission');
    return localStorage.getItem(PROMPT_STORAGE_KEY) || permission === 'unavailable'
      ? permission
      : 'undetermined';
  },
  async requestAccess() {
    localStorage.setItem(PROMPT_STORAGE_KEY, 'true');
    return getControl('cameraPermission');
  },
};

export const browserPhotoLibrary: PhotoLibrary = {
  async pickPhoto() {
    const file = await pickFile('image/*');
    return file && convertToPhoto(file);
  },
};
