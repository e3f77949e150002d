import type { Camera, PhotoLibrary } from '../src/services/camera';

export const fakeCamera: Camera = {
  CameraView: () => null,
  getAccess: async () => 'unavailable',
  requestAccess: async () => 'unavailable',
};

export const browserPhotoLibrary: PhotoLibrary = { pickPhoto: async () => null };
