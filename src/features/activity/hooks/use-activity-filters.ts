import { useState } from 'react';

import type { Schemas } from '@/api/types';
import type { DateFilter } from '@/domain/date-ranges';

const SEGMENTS = ['pending', 'history', 'orders'] as const;

export type Segment = (typeof SEGMENTS)[number];

/** What the advisor chose. It holds across segments. */
interface Selection {
  dateFilter?: DateFilter;
  kind?: Schemas['ActivityKind'];
  orderType?: Schemas['OrderType'];
}

export interface ActivityFilters extends Selection {
  segment: Segment;
  dateFilter: DateFilter;
  /** Whether the current segment may hide rows that it shows by default. */
  isFiltered: boolean;
  setSegment: (segment: Segment) => void;
  updateFilters: (changes: Selection) => void;
  clearFilters: () => void;
}

export function useActivityFilters(requestedSegment: string | undefined): ActivityFilters {
  const [segment, setSegment] = useState<Segment>(
    SEGMENTS.find((candidate) => candidate === requestedSegment) ?? 'history',
  );
  const [selection, setSelection] = useState<Selection>({});
  // Pending starts with every row, so that its list agrees with its count.
  const defaultDateFilter = segment === 'pending' ? 'all' : 'last90Days';
  const dateFilter = selection.dateFilter ?? defaultDateFilter;
  const typeFilter = segment === 'orders' ? selection.orderType : selection.kind;
  return {
    ...selection,
    segment,
    dateFilter,
    isFiltered:
      typeFilter !== undefined || (dateFilter !== defaultDateFilter && dateFilter !== 'all'),
    setSegment,
    updateFilters: (changes) => setSelection((current) => ({ ...current, ...changes })),
    clearFilters: () => setSelection({}),
  };
}
