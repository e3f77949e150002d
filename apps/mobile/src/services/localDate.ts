import { formatISO } from 'date-fns/formatISO';

/** Returns the device's calendar date at `time` as `yyyy-MM-dd`. */
export function getLocalDate(time: number | Date): string {
  return formatISO(time, { representation: 'date' });
}

export function getUtcOffsetMinutes(): number {
  return -new Date().getTimezoneOffset();
}
