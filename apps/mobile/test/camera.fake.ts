import { useImperativeHandle } from 'react';

import type { CameraAccess, CameraViewProps } from '../src/services/camera';

export const TEST_PHOTO = { base64: btoa('photo'), width: 300, height: 400 };

/** `state.isActive` is the latest value of that prop of the camera view. */
export function createTestCamera(access: CameraAccess = 'granted') {
  const state = { access, isActive: false };

  return {
    state,
    CameraView({ ref, isActive }: CameraViewProps) {
      state.isActive = isActive;
      useImperativeHandle(ref, () => ({ capturePhoto: async () => TEST_PHOTO }));
      return null;
    },
    getAccess: async () => state.access,
    requestAccess: async () => (state.access = 'granted'),
  };
}
