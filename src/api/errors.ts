import { isAxiosError } from 'axios';

import { formatCount } from '@/domain/numbers';

import type { Schemas } from './types';

/**
 * A failed request. Unlike an `AxiosError` it holds no token or request body, so it is safe to
 * keep in state. `status` is null, and `code` is "unreachable", when no response arrived.
 */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number | null,
    readonly body: Schemas['ErrorBody'],
  ) {
    super(`Request failed with code "${body.code}"`);
  }
}

/** A request for binary data receives its error body as bytes too. */
function parseErrorBody(data: unknown): Schemas['ErrorBody'] | undefined {
  try {
    const body: unknown =
      data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data;
    return body as Schemas['ErrorBody'] | undefined;
  } catch {
    return undefined;
  }
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const { response, message } = error;
  if (!response) return new ApiError(null, { code: 'unreachable', message });
  const body = parseErrorBody(response.data);
  // A proxy in front of the server answers with a body of its own.
  return new ApiError(
    response.status,
    body?.code ? body : { code: 'unexpected_response', message },
  );
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.body.code);
}

/** Describes a failure in the advisor's words. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return 'Something went wrong. Try again.';
  if (error.status === null) return 'Can’t reach your firm. Check your connection and try again.';
  if (error.body.code === 'account_locked') return formatLockMessage(error.body.retryAfter);
  if (error.body.code === 'sms_unavailable') {
    return 'We couldn’t send your code. Try again, or contact your branch administrator.';
  }
  if (error.status >= 500) return 'Your firm’s server had a problem. Try again.';
  if (error.status === 429) {
    return `Too many requests. Try again in ${formatRetryDelay(error.body.retryAfter)}.`;
  }
  return 'That didn’t go through. Try again.';
}

export function formatLockMessage(remainingSeconds?: number | null): string {
  const delay = formatRetryDelay(remainingSeconds);
  return `Your account is locked after too many failed attempts. Try again in ${delay}.`;
}

/** "15 minutes" */
function formatRetryDelay(seconds?: number | null): string {
  return formatCount(Math.ceil((seconds ?? 60) / 60), 'minute');
}
