export interface Device {
  /** Returns BCP 47 tags in the player's order of preference. */
  getLanguageTags(): string[];
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
  hideSplashScreen(): void;
  triggerHaptic(): void;
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
