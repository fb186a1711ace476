import { describeWait, type ErrorDetail, type FieldMessages } from '@lorg/contract';
import { isAxiosError, type AxiosResponse } from 'axios';

type FailureKind = 'unreachable' | 'timeout' | 'server' | 'signedOut' | 'gone' | 'refused';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const UNEXPLAINED = 'Something went wrong on our side';

/** Every failed call becomes one of these. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly fields: FieldMessages = {},
  ) {
    super(message);
  }

  get isWorthRetrying(): boolean {
    return this.kind === 'unreachable' || this.kind === 'timeout' || this.kind === 'server';
  }
}

/** A proxy in front of the server can answer too, so the body may not be ours. */
function fromReply({
  status,
  headers,
  data,
}: AxiosResponse<{ error?: ErrorDetail } | null>): ApiError {
  const { message = UNEXPLAINED, fields } = data?.error ?? {};
  const waitSeconds = Number(headers['retry-after']);

  if (status >= 500) return new ApiError('server', message);
  if (status === 401) return new ApiError('signedOut', message);
  if (status === 404) return new ApiError('gone', message);
  if (status === 429 && waitSeconds > 0) {
    return new ApiError('refused', `Too many tries. Try again in ${describeWait(waitSeconds)}.`);
  }
  return new ApiError('refused', message, fields);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('server', UNEXPLAINED);
  if (error.response?.status) return fromReply(error.response);
  if (TIMEOUT_CODES.includes(error.code ?? '')) {
    return new ApiError('timeout', 'That took too long');
  }
  return new ApiError('unreachable', 'Could not reach Lorg');
}

export function isAboutField(error: unknown, field: string): boolean {
  return error instanceof ApiError && field in error.fields;
}

/** A link whose id was cut short names no listing either. */
export function isGone(error: unknown): boolean {
  return (error instanceof ApiError && error.kind === 'gone') || isAboutField(error, 'id');
}
