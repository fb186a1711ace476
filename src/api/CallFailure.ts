import { describeWait, type ErrorDetail, type FieldMessages } from '@lorg/contract';
import { isAxiosError, type AxiosResponse } from 'axios';

type FailureKind = 'unreachable' | 'timeout' | 'server' | 'signedOut' | 'gone' | 'refused';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const UNEXPLAINED = 'Something went wrong on our side';

/** Every failed call becomes one of these. Its message is fit to show. */
class CallFailure extends Error {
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
}: AxiosResponse<{ error?: ErrorDetail } | null>): CallFailure {
  const { message = UNEXPLAINED, fields } = data?.error ?? {};
  const waitSeconds = Number(headers['retry-after']);

  if (status >= 500) return new CallFailure('server', message);
  if (status === 401) return new CallFailure('signedOut', message);
  if (status === 404) return new CallFailure('gone', message);
  if (status === 429 && waitSeconds > 0) {
    return new CallFailure('refused', `Too many tries. Try again in ${describeWait(waitSeconds)}.`);
  }
  return new CallFailure('refused', message, fields);
}

export function toCallFailure(error: unknown): CallFailure {
  if (error instanceof CallFailure) return error;
  if (!isAxiosError(error)) return new CallFailure('server', UNEXPLAINED);
  if (error.response?.status) return fromReply(error.response);
  if (TIMEOUT_CODES.includes(error.code ?? '')) {
    return new CallFailure('timeout', 'That took too long');
  }
  return new CallFailure('unreachable', 'Could not reach Lorg');
}

export function isAboutField(error: unknown, field: string): boolean {
  return error instanceof CallFailure && field in error.fields;
}

/** A link whose id was cut short names no listing either. */
export function isGone(error: unknown): boolean {
  return (error instanceof CallFailure && error.kind === 'gone') || isAboutField(error, 'id');
}
