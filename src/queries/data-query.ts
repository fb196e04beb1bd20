/** The part of a query's result that screens use. A `UseQueryResult` satisfies it. */
export interface DataQuery<Data> {
  data: Data | undefined;
  /** When the server last confirmed `data`, in milliseconds since the epoch; 0 without data. */
  dataUpdatedAt: number;
  error: Error | null;
  refetch: () => Promise<unknown>;
}
