import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** The BCP 47 tags of on-device models. */
export interface ModelLocales {
  installed: string[];
  /** Always empty on iOS, where only the system settings install a model. */
  downloadable: string[];
}

/** Speech recognition that never sends audio off the device. */
export interface Spec extends TurboModule {
  getModelLocales(languageCode: string): Promise<ModelLocales>;
  /** Requires a `downloadable` locale. The system may ask the player to confirm. */
  requestModelDownload(locale: string): void;
  getPermission(): Promise<'undetermined' | 'granted' | 'denied'>;
  requestPermission(): Promise<'undetermined' | 'granted' | 'denied'>;
  /**
   * Requires an `installed` locale and the `granted` permission. Listens until a pause or
   * `stopListening`, and resolves to the transcript, which may be empty.
   */
  recognizeSpeech(locale: string, expectsLetters: boolean): Promise<string>;
  stopListening(): void;
  readonly onPartialTranscript: CodegenTypes.EventEmitter<string>;
}

export const NativeSpeechRecognition = TurboModuleRegistry.getEnforcing<Spec>('SpeechRecognition');
