export interface CrashReporter {
  /** Nothing is initialized or sent while reporting is disabled, which is the initial state. */
  setEnabled(isEnabled: boolean): void;
  reportError(error: unknown): void;
}
