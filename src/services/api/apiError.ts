import { AxiosError } from 'axios';
import type { Schemas } from './types';

export type ApiErrorCode =
  Schemas['ErrorCode'] | 'network' | 'timeout' | 'unexpected';

interface ResponseDetails {
  status?: number;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly retryAfterSeconds?: number;

  constructor(
    code: ApiErrorCode,
    message: string,
    details: ResponseDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }

  /** No response arrived, so the server may or may not have handled the request. */
  get isConnectionFailure(): boolean {
    return this.code === 'network' || this.code === 'timeout';
  }

  /** The same request may succeed later. */
  get isTransient(): boolean {
    return this.isConnectionFailure || (this.status ?? 0) >= 500;
  }
}

export const toApiError = ({
  code,
  message,
  response,
}: AxiosError<Partial<Schemas['ErrorResponse']> | null>): ApiError => {
  if (!response) {
    return new ApiError(
      code === AxiosError.ETIMEDOUT ? 'timeout' : 'network',
      message,
    );
  }
  // A proxy's error page has no `code`.
  return new ApiError(
    response.data?.code ?? 'unexpected',
    response.data?.message ?? message,
    {
      status: response.status,
      retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
    },
  );
};

export const getErrorCode = (error: unknown): ApiErrorCode =>
  error instanceof ApiError ? error.code : 'unexpected';

export const isTransientError = (error: unknown): boolean =>
  error instanceof ApiError && error.isTransient;

/** For background refreshes: the stored data stays in use until the next attempt. */
export const ignoreApiError = (error: unknown): void => {
  if (!(error instanceof ApiError)) {
    throw error;
  }
};
