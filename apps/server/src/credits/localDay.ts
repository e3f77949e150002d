import { DAY_MS, MINUTE_MS } from '../time';

interface LocalDay {
  /** `YYYY-MM-DD`. */
  localDate: string;
  endsAt: Date;
}

/** Returns the current calendar day at `utcOffsetMinutes`. The device's clock is never trusted. */
export function getLocalDay(utcOffsetMinutes: number): LocalDay {
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const [localDate] = new Date(Date.now() + offsetMs).toISOString().split('T');
  return { localDate, endsAt: new Date(Date.parse(localDate) + DAY_MS - offsetMs) };
}
