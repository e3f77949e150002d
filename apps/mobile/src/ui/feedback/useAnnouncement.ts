import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Long enough that continuous typing produces one announcement. */
const ANNOUNCEMENT_DELAY_MS = 600;

/** Announces `message` to a screen reader whenever it changes and then remains unchanged. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
