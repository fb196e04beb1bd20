import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** An ISO date, an ISO timestamp, or milliseconds since the epoch. */
type DateInput = string | number;

/** Unlike `new Date`, `parseISO` reads a date-only value as local midnight, so its day holds. */
function toLocalDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

/** "2026-11-04" */
export function formatIsoDate(input: DateInput): string {
  return format(toLocalDate(input), 'yyyy-MM-dd');
}

/** "Nov 4, 2026" */
export function formatDate(input: DateInput): string {
  return format(toLocalDate(input), 'MMM d, yyyy');
}

/** "Nov 4", with the year when it is not the current one. */
export function formatShortDate(input: DateInput, now = Date.now()): string {
  const date = toLocalDate(input);
  return date.getFullYear() === new Date(now).getFullYear()
    ? format(date, 'MMM d')
    : formatDate(input);
}

/** "09:42" */
export function formatTime(input: DateInput): string {
  return format(toLocalDate(input), 'HH:mm');
}

export function countDaysSince(input: DateInput, now = Date.now()): number {
  return differenceInCalendarDays(now, toLocalDate(input));
}

/** The heading of a list's day group: "Today", "Yesterday" or "Wed, Jan 6". */
export function formatDayHeading(input: DateInput, now = Date.now()): string {
  const dayCount = countDaysSince(input, now);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return `${format(toLocalDate(input), 'EEE')}, ${formatShortDate(input, now)}`;
}

/** When data was current: "09:42", "09:42 yesterday" or "Jan 6". */
export function formatAsOf(input: DateInput, now = Date.now()): string {
  const dayCount = countDaysSince(input, now);
  if (dayCount === 0) return formatTime(input);
  if (dayCount === 1) return `${formatTime(input)} yesterday`;
  return formatShortDate(input, now);
}
