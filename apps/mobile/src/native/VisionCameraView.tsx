import { useImperativeHandle, useSyncExternalStore, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';

import type { CameraViewProps, Photo } from '../services/camera';
import { encodePhoto } from './photoEncoding';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function VisionCameraView({ ref, isActive }: CameraViewProps): ReactElement {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto(): Promise<Photo> {
        // A flash reflects off the tiles and hides their letters.
        const capture = await photoOutput.capturePhoto({ flashMode: 'off' }, {});
        try {
          return await encodePhoto(await capture.toImageAsync());
        } finally {
          capture.dispose();
        }
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive && appState !== 'background'}
      outputs={[photoOutput]}
      // The accelerometer cannot determine the orientation of a phone held flat above a board.
      orientationSource="interface"
      enableNativeTapToFocusGesture
    />
  );
}
