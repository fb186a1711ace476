import type { ZodError } from 'zod';
import { countOf } from './wording.ts';

export type FieldMessages = Record<string, string>;

/** What every failed call replies under `error`. The message is fit to show to a user. */
export interface ErrorDetail {
  code: string;
  message: string;
  fields?: FieldMessages;
}

/** Keeps the first problem of each field, and leads with the first of all. */
export function describeBadInput({ issues }: ZodError): ErrorDetail {
  const fields: FieldMessages = {};
  for (const { path, message } of issues) {
    if (path.length > 0) fields[String(path[0])] ??= message;
  }
  return { code: 'bad_input', message: issues[0]?.message ?? 'Check what you entered', fields };
}

/** A wait in the largest unit that fits, rounded up so that it is never too short. */
export function describeWait(seconds: number): string {
  if (seconds < 60) return countOf(Math.ceil(seconds), 'second');
  const minutes = Math.ceil(seconds / 60);
  if (minutes < 120) return countOf(minutes, 'minute');
  return countOf(Math.ceil(minutes / 60), 'hour');
}
