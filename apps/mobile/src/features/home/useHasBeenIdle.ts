import { useEffect, useState } from 'react';

/** Longer than the splash screen's fade. */
const IDLE_DELAY_MS = 300;

/** Returns `false` until the first frames are drawn, so that slow start-up work can follow them. */
export function useHasBeenIdle(): boolean {
  const [hasBeenIdle, setHasBeenIdle] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasBeenIdle(true), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return hasBeenIdle;
}
