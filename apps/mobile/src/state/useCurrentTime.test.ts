import { act, renderHook } from '@testing-library/react-native';

import { getLocalDate } from '../services/localDate';
import { useCurrentTime } from './useCurrentTime';

test('advances to the next date at local midnight', async () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T23:59:00') });
  const { result } = await renderHook(useCurrentTime);

  await act(() => jest.advanceTimersByTime(60_000));

  expect(getLocalDate(result.current)).toBe('2027-03-02');
});
