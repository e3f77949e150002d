import { useIsFocused } from '@react-navigation/native';
import { NEVER, type Observable } from 'rxjs';

import { useObservable } from '../state/useObservable';

/** Like `useObservable`, but a covered screen keeps its last value and does not render again. */
export function useFocusedObservable<Value>(observable: Observable<Value>): Value | undefined {
  return useObservable(useIsFocused() ? observable : NEVER);
}
