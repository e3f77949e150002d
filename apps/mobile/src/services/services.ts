import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Definitions } from '@word-finder/engine/definitions';
import type { ComponentType, ReactNode } from 'react';

import type { Database } from '../database/createDatabase';
import type { Ads } from './ads';
import type { Billing } from './billing';
import type { Camera, PhotoLibrary } from './camera';
import type { CoachApi } from './coachApi';
import type { CrashReporter } from './crashReporter';
import type { Device } from './device';
import type { Speech } from './speech';
import type { Assets, DocumentPicker, FileStore } from './storage';

/** How the navigator presents a screen as a bottom sheet. */
export interface SheetPresentation {
  options: NativeStackNavigationOptions;
  Frame: ComponentType<{ children: ReactNode }>;
}

/** Everything outside the app's own code. An entry point constructs it and passes it to `App`. */
export interface Services {
  ads: Ads;
  assets: Assets;
  billing: Billing;
  camera: Camera;
  coachApi: CoachApi;
  crashReporter: CrashReporter;
  database: Database;
  definitions: Definitions;
  device: Device;
  documentPicker: DocumentPicker;
  files: FileStore;
  photoLibrary: PhotoLibrary;
  sheetPresentation: SheetPresentation;
  speech: Speech;
}
