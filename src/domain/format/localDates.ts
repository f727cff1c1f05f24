import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A local date is a calendar day in the device's time zone, as YYYY-MM-DD.

export function toLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the start of `localDate` in the device's time zone; `new Date()` would use UTC. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(localDate);
}

/** Formats the day and month: "14 Oct" for en-GB, "Oct 14" for en-US. */
export function formatShortDate(localDate: string, languageTag: string): string {
  const dateFormat = new Intl.DateTimeFormat(languageTag, { day: 'numeric', month: 'short' });
  return dateFormat.format(parseLocalDate(localDate));
}

/** Counts calendar days; negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}
