import { act, render } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Camera, getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import { createCamera } from './camera';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(async () => ({ id: 'back' })),
  usePhotoOutput: () => ({}),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const { CameraView, getAccess, requestAccess } = createCamera();

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the permission status %s as %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await getAccess()).toBe(expected);
});

test('requests no permission on a device without a back camera', async () => {
  getDefaultCameraDevice.mockResolvedValueOnce(undefined);

  expect(await requestAccess()).toBe('unavailable');
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('stops the camera when the app enters the background', async () => {
  AppState.currentState = 'active';
  await render(<CameraView ref={null} isActive />);
  const [, notifyAppStateChange] = AppState.addEventListener.mock.lastCall;
  expect(Camera.mock.lastCall[0].isActive).toBe(true);

  AppState.currentState = 'background';
  await act(() => notifyAppStateChange('background'));

  expect(Camera.mock.lastCall[0].isActive).toBe(false);
});
