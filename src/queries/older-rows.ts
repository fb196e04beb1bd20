import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { useApi } from '@/api/context';
import type { Schemas } from '@/api/types';

interface RowByResource {
  activity: Schemas['Activity'];
  orders: Schemas['Order'];
}

type Resource = keyof RowByResource;

interface Page<Row> {
  items: Row[];
  nextCursor: string | null;
}

/** The state of the pages that continue a list past the account's snapshot. */
export interface Pagination {
  status: 'complete' | 'incomplete' | 'failed';
  /** Does nothing while a page is loading, after a failure, or on the last page. */
  fetchNextPage: () => void;
  retry: () => void;
  refetch: () => Promise<unknown>;
}

export interface PaginatedRows<Row> {
  rows: readonly Row[];
  pagination: Pagination;
}

const NO_ROWS = [] as const;

function flattenPages<Row>({ pages }: InfiniteData<Page<Row>>): Row[] {
  return pages.flatMap((page) => page.items);
}

/** Pages through rows older than the snapshot. Null `params` means that none are needed. */
export function useOlderRows<Name extends Resource>(
  resource: Name,
  accountId: string,
  params: object | null,
): PaginatedRows<RowByResource[Name]> {
  type Row = RowByResource[Name];
  const api = useApi();
  const isEnabled = params !== null;
  const query = useInfiniteQuery({
    queryKey: [resource, accountId, params],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const path = `/accounts/${encodeURIComponent(accountId)}/${resource}`;
      return (await api.get<Page<Row>>(path, { params: { ...params, cursor }, signal })).data;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Row>,
    enabled: isEnabled,
  });

  function getStatus(): Pagination['status'] {
    const hasMorePages = isEnabled && (query.data === undefined || query.hasNextPage);
    if (!hasMorePages) return 'complete';
    return query.isError && !query.isFetching ? 'failed' : 'incomplete';
  }

  return {
    rows: query.data ?? NO_ROWS,
    pagination: {
      status: getStatus(),
      fetchNextPage() {
        if (query.isFetchingNextPage || query.isError) return;
        if (query.hasNextPage) void query.fetchNextPage();
      },
      retry: () => void (query.hasNextPage ? query.fetchNextPage() : query.refetch()),
      refetch: async () => isEnabled && query.refetch(),
    },
  };
}

/** A row from the pages that a list has already loaded. The API has no route for a single row. */
export function useLoadedOlderRow<Name extends Resource>(
  resource: Name,
  accountId: string,
  rowId: string,
): RowByResource[Name] | undefined {
  return useQueryClient()
    .getQueriesData<InfiniteData<Page<RowByResource[Name]>>>({ queryKey: [resource, accountId] })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(({ id }) => id === rowId);
}
