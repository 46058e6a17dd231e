export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A clock that was never set, or lost its power, starts in 1970 or 2000. */
export const FIRST_REAL_DATE = Date.UTC(2001, 0);

/** Milliseconds for a time of day such as `14:30`. */
export function sinceMidnight(text: string): number {
  const [hours, minutes] = text.split(':').map(Number);
  return hours * HOUR + minutes * MINUTE;
}

/** The other way: `14:30`. */
export const timeOfDay = (wall: number) =>
  new Date(Math.round(wall)).toISOString().slice(11, 16);
