import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDate, formatIsoDate } from './dates';

const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

/** ISO dates, both inclusive. An undefined end is unbounded. */
export interface DateRange {
  from?: string;
  to?: string;
}

export const DATE_PRESET_LABELS = {
  last7Days: 'Last 7 days',
  last30Days: 'Last 30 days',
  last90Days: 'Last 90 days',
  yearToDate: 'Year to date',
  previousYear: 'Last calendar year',
  all: 'All dates',
};

export type DatePreset = keyof typeof DATE_PRESET_LABELS;
export type CustomRange = Required<DateRange>;
export type DateFilter = DatePreset | CustomRange;

export function shiftDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount).getTime());
}

export function resolveDateFilter(filter: DateFilter, today: string): DateRange {
  const year = parseISO(today).getFullYear();
  switch (filter) {
    case 'last7Days':
      return { from: shiftDate(today, -6) };
    case 'last30Days':
      return { from: shiftDate(today, -29) };
    case 'last90Days':
      return { from: shiftDate(today, -89) };
    case 'yearToDate':
      return { from: `${year}-01-01` };
    case 'previousYear':
      return { from: `${year - 1}-01-01`, to: `${year - 1}-12-31` };
    case 'all':
      return {};
    default:
      return filter;
  }
}

/** "Last 90 days", "Oct 5, 2026" or "Oct 5 – Nov 4, 2026" */
export function formatDateFilter(filter: DateFilter): string {
  if (typeof filter === 'string') return DATE_PRESET_LABELS[filter];
  const { from, to } = filter;
  if (from === to) return formatDate(to);
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${isSameYear ? format(parseISO(from), 'MMM d') : formatDate(from)} – ${formatDate(to)}`;
}

export function isInRange(date: string, { from = date, to = date }: DateRange): boolean {
  return from <= date && date <= to;
}

/** The part of `range` before `date`, or null when there is none. */
export function getRangeBefore({ from, to }: DateRange, date: string): DateRange | null {
  if (from !== undefined && from >= date) return null;
  return { from, to: to !== undefined && to < date ? to : shiftDate(date, -1) };
}

/** A first date starts a range, a second completes it in either order, and a third starts again. */
export function extendSelection({ from, to }: DateRange, date: string): DateRange {
  if (from === undefined || to !== undefined) return { from: date };
  return date < from ? { from: date, to: from } : { from, to: date };
}

/** "2026-11-04" gives "2026-11". */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** "Nov 2026" */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMM yyyy');
}

/** Six weeks from Sunday, so that every month has one height. Days of other months are null. */
export function listCalendarWeeks(month: string): (string | null)[][] {
  const firstWeekday = parseISO(month).getDay();
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => {
      const date = shiftDate(`${month}-01`, weekIndex * DAYS_PER_WEEK + weekday - firstWeekday);
      return getMonth(date) === month ? date : null;
    }),
  );
}
