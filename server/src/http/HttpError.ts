import type { ErrorDetail } from '@lorg/contract';

interface Extras {
  cause?: unknown;
  headers?: Record<string, string>;
}

/** A refusal that we mean to send. Its message is fit to show to a user. */
export class HttpError extends Error {
  readonly status: number;
  readonly detail: ErrorDetail;
  readonly headers: Record<string, string>;

  constructor(status: number, detail: ErrorDetail, { cause, headers = {} }: Extras = {}) {
    super(detail.message, { cause });
    this.status = status;
    this.detail = detail;
    this.headers = headers;
  }
}

export function badField(field: string, message: string): HttpError {
  return new HttpError(400, { code: 'bad_input', message, fields: { [field]: message } });
}

export function notFound(message: string): HttpError {
  return new HttpError(404, { code: 'not_found', message });
}

export function conflict(message: string): HttpError {
  return new HttpError(409, { code: 'conflict', message });
}
