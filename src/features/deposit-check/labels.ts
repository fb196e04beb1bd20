import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Schemas } from '@/api/types';
import type { CheckSide } from '@/domain/deposit-draft';

/** "Fri, Jan 8" */
export function formatProcessingDate(isoDate: string): string {
  return format(parseISO(isoDate), 'EEE, MMM d');
}

/** "16:00:00" gives "4:00 PM ET". */
export function formatCutoffTime(easternTime: string): string {
  return `${format(parseISO(`2000-01-01T${easternTime}`), 'h:mm a')} ET`;
}

export function describeWarning(warning: Schemas['ImageWarning'], side: CheckSide): string {
  switch (warning) {
    case 'glare':
      return `Glare may hide part of the ${side}.`;
    case 'endorsement_missing':
      return 'The back doesn’t look endorsed.';
    case 'micr_unread':
      return 'The numbers along the bottom of the check couldn’t be read.';
  }
}
