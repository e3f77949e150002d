import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** To make the image upright, mirror it horizontally if `isFlipped`, then rotate it clockwise. */
export interface ExifOrientation {
  isFlipped: boolean;
  rotationDegrees: number;
}

export interface Spec extends TurboModule {
  readOrientation(path: string): Promise<ExifOrientation>;
}

/** `null` on iOS, whose image decoder applies the EXIF orientation. Android's decoder ignores it. */
export const NativeExifAndroid = TurboModuleRegistry.get<Spec>('ExifAndroid');
