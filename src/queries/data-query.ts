/** The part of a query's result that screens use. A `UseQueryResult` satisfies it. */
export interface DataQuery<Data> {
  data: Data | undefined;
  /** When the server last confirmed `data`, in milliseconds since the epoch; 0 without data. */
  dataUpdatedAt: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** One query for all of `queries`. It has data once they all do, and is as old as the oldest. */
export function combineDataQueries<Data>(queries: DataQuery<Data>[]): DataQuery<Data[]> {
  const values = queries.map(({ data }) => data);
  const updateTimes = queries.map(({ dataUpdatedAt }) => dataUpdatedAt);
  return {
    data: values.every((value) => value !== undefined) ? values : undefined,
    dataUpdatedAt: queries.length > 0 ? Math.min(...updateTimes) : 0,
    error: queries.find(({ error }) => error)?.error ?? null,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}
