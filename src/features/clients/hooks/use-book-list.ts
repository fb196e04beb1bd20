import { useMemo, useState } from 'react';

import type { Schemas } from '@/api/types';
import {
  buildBookEntries,
  sortBookEntries,
  type BookEntry,
  type BookView,
  type SortOrder,
} from '@/domain/book';
import { searchEntries } from '@/domain/client-search';

export interface BookCriteria {
  view: BookView;
  sortOrder: SortOrder;
  searchText: string;
  isRestrictedOnly: boolean;
}

interface BookList {
  entries: BookEntry[];
  criteria: BookCriteria;
  updateCriteria: (changes: Partial<BookCriteria>) => void;
}

const DEFAULT_CRITERIA: BookCriteria = {
  view: 'clients',
  sortOrder: 'lastName',
  searchText: '',
  isRestrictedOnly: false,
};

/** Each step is memoized on its own, so a keystroke neither indexes nor sorts. */
export function useBookList(clients: Schemas['Client'][]): BookList {
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const { view, sortOrder, searchText, isRestrictedOnly } = criteria;

  const allEntries = useMemo(() => buildBookEntries(clients, view), [clients, view]);
  const sortedEntries = useMemo(
    () => sortBookEntries(allEntries, sortOrder),
    [allEntries, sortOrder],
  );
  const entries = useMemo(() => {
    const matches = searchEntries(sortedEntries, searchText);
    return isRestrictedOnly ? matches.filter((entry) => entry.isRestricted) : matches;
  }, [sortedEntries, searchText, isRestrictedOnly]);

  return {
    entries,
    criteria,
    updateCriteria: (changes) => setCriteria((current) => ({ ...current, ...changes })),
  };
}
