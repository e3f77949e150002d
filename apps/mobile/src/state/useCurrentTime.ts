import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the time in epoch milliseconds, updated at local midnight and on each app state change. */
export function useCurrentTime(): number {
  const [time, setTime] = useState(Date.now);

  useEffect(() => {
    // A timer can fire slightly early, in which case the new `time` schedules another.
    const timer = setTimeout(() => setTime(Date.now()), startOfTomorrow().getTime() - Date.now());
    const subscription = AppState.addEventListener('change', () => setTime(Date.now()));
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [time]);

  return time;
}
