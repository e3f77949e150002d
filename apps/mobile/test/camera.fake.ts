import type { Camera } from '../src/services/camera';

export function createTestCamera(): Camera {
  return {
    CameraView: () => null,
    getAccess: async () => 'unavailable',
    requestAccess: async () => 'unavailable',
  };
}
