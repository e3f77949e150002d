import { lazy, Suspense, type ReactElement } from 'react';
import type { PermissionStatus } from 'react-native-vision-camera';

import type { Camera, CameraAccess, CameraViewProps } from '../services/camera';

const ACCESS_BY_PERMISSION_STATUS: Record<PermissionStatus, CameraAccess> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

const LazyCameraView = lazy(async () => {
  const { VisionCameraView } = await import('./VisionCameraView');
  return { default: VisionCameraView };
});

function CameraView(props: CameraViewProps): ReactElement {
  return (
    <Suspense>
      <LazyCameraView {...props} />
    </Suspense>
  );
}

async function getAccess(): Promise<CameraAccess> {
  const { getDefaultCameraDevice, VisionCamera } = await import('react-native-vision-camera');
  const backCamera = await getDefaultCameraDevice('back');
  return backCamera
    ? ACCESS_BY_PERMISSION_STATUS[VisionCamera.cameraPermissionStatus]
    : 'unavailable';
}

async function requestAccess(): Promise<CameraAccess> {
  if ((await getAccess()) === 'unavailable') {
    return 'unavailable';
  }
  const { VisionCamera } = await import('react-native-vision-camera');
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}

/** VisionCamera starts the camera service when it is imported, so it is imported on first use. */
export function createCamera(): Camera {
  return { CameraView, getAccess, requestAccess };
}
