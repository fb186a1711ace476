import { describeBadInput } from '@lorg/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { isDatabaseOutage, lostItsParentRow } from '../db/errors.ts';
import { HttpError, notFound } from './HttpError.ts';

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) return new HttpError(400, describeBadInput(error));
  if (lostItsParentRow(error)) return notFound('That has just been deleted');
  if (isDatabaseOutage(error)) {
    return new HttpError(503, { code: 'unavailable', message: 'Lorg is unavailable just now' });
  }
  // Fastify's own refusals, such as malformed JSON, already name their cause.
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new HttpError(413, { code: 'too_large', message });
  if (statusCode < 500) return new HttpError(statusCode, { code: 'bad_input', message });
  return new HttpError(500, { code: 'internal', message: 'Something went wrong on our side' });
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, detail, headers } = toHttpError(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  reply.code(status).headers(headers).send({ error: detail });
}
