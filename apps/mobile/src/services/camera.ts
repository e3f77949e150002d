import type { ComponentType, Ref } from 'react';

export const MAX_PHOTO_SIDE_PIXELS = 1600;

/** An upright JPEG without metadata whose sides are at most `MAX_PHOTO_SIDE_PIXELS`. */
export interface Photo {
  base64: string;
  width: number;
  height: number;
}

/** `unavailable` means that the device has no back camera. */
export type CameraAccess = 'undetermined' | 'granted' | 'denied' | 'unavailable';

export interface CameraHandle {
  capturePhoto(): Promise<Photo>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
}

export interface Camera {
  /** Fills its parent. Requires `granted` access. */
  CameraView: ComponentType<CameraViewProps>;
  getAccess(): Promise<CameraAccess>;
  requestAccess(): Promise<CameraAccess>;
}

export interface PhotoLibrary {
  /** Opens the system picker. Resolves to `null` if the player cancels. */
  pickPhoto(): Promise<Photo | null>;
}
