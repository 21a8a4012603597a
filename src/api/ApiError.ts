import { AxiosError } from 'axios';

import type { Schemas } from './types';

export type ApiErrorKind = 'offline' | 'unreachable' | 'timeout' | 'refused' | 'server';

const DEFAULT_MESSAGES: Record<ApiErrorKind, string> = {
  offline: "You're offline",
  unreachable: "Can't reach the server",
  timeout: 'The server took too long to respond',
  refused: 'Something went wrong. Try again.',
  server: 'Something went wrong. Try again.',
};

/** A failed request. `message` is always written for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string | undefined;
  readonly fieldErrors: Record<string, string>;
  readonly promptUrl: string | undefined;

  constructor(
    readonly kind: ApiErrorKind,
    readonly status?: number,
    body?: Partial<Schemas['ErrorResponse']>,
  ) {
    super(body?.message ?? DEFAULT_MESSAGES[kind]);
    this.code = body?.code;
    this.fieldErrors = body?.fieldErrors ?? {};
    this.promptUrl = body?.promptUrl ?? undefined;
  }

  /** Whether the same request can succeed later. */
  get isRetryable(): boolean {
    return this.kind !== 'refused';
  }
}

export function toApiError({ code, response }: AxiosError<Schemas['ErrorResponse']>): ApiError {
  if (!response) {
    const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'unreachable');
  }
  return new ApiError(response.status < 500 ? 'refused' : 'server', response.status, response.data);
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

export function isRetryable(error: unknown): boolean {
  return error instanceof ApiError && error.isRetryable;
}

/** For a deletion: its repeat after a lost response finds nothing, which is a success. */
export function ignoreNotFound(error: unknown): undefined {
  if (!isNotFound(error)) throw error;
}
