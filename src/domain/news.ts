import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';

import type { Schemas } from '@/api/types';

import { countDaysSince, formatShortDate } from './dates';

export type NewsItem = Schemas['NewsItem'];

function formatAge(time: string, now: number): string {
  const minuteCount = differenceInMinutes(now, parseISO(time));
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  if (hourCount < 24) return `${hourCount} h ago`;
  return countDaysSince(time, now) === 1 ? 'Yesterday' : formatShortDate(time, now);
}

/** "Sample feed · 12 min ago" */
export function formatByline({ source, publishedAt }: NewsItem, now = Date.now()): string {
  return publishedAt === null ? source : `${source} · ${formatAge(publishedAt, now)}`;
}
