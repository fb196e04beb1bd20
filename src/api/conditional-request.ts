import axios, { type AxiosInstance } from 'axios';

export type QueryParameters = Record<string, string | number | null | undefined>;

export interface ConditionalResponse<Body> {
  /** Null after a 304. */
  body: Body | null;
  etag: string | null;
  /** When the request was sent. The data is at least this recent. */
  fetchedAt: number;
}

/** Appends the query string that axios would send. */
export function buildPath(path: string, params: QueryParameters | undefined): string {
  return axios.getUri({ url: path, params });
}

/** GETs `path`. The server omits the body if its ETag is still `etag`. */
export async function fetchIfModified<Body>(
  api: AxiosInstance,
  path: string,
  { etag = null, signal }: { etag?: string | null; signal: AbortSignal },
): Promise<ConditionalResponse<Body>> {
  const fetchedAt = Date.now();
  const { status, data, headers } = await api.get<Body>(path, {
    signal,
    headers: etag ? { 'If-None-Match': etag } : {},
    validateStatus: (code) => code === 200 || (code === 304 && etag !== null),
  });
  if (status === 304) return { body: null, etag, fetchedAt };
  return { body: data, etag: (headers.etag as string | undefined) ?? null, fetchedAt };
}
