import { z } from 'zod';
import { SHORT_TEXT_MAX_LENGTH } from './limits.ts';

const EMAIL_MAX_LENGTH = 254;
const CONTROL_CHARACTERS = /(?![\n\t])\p{Cc}/gu;

/** Counts as PostgreSQL does: an emoji is one character, where `length` says two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function tidyParagraphs(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(CONTROL_CHARACTERS, '').normalize('NFC').trim();
}

function tidyLine(text: string): string {
  return tidyParagraphs(text).replace(/\s+/g, ' ');
}

function line(name: string) {
  return z
    .string(`Enter the ${name}`)
    .overwrite(tidyLine)
    .refine(
      (text) => countCharacters(text) <= SHORT_TEXT_MAX_LENGTH,
      `Keep the ${name} to ${SHORT_TEXT_MAX_LENGTH} characters`,
    );
}

export function requiredLine(name: string) {
  return line(name).min(1, `Enter the ${name}`);
}

export function optionalLine(name: string) {
  return blankAsNull(line(name));
}

export function paragraphs(name: string, { min, max }: { min: number; max: number }) {
  return z
    .string(`Enter the ${name}`)
    .overwrite(tidyParagraphs)
    .refine((text) => countCharacters(text) >= min, `The ${name} needs at least ${min} characters`)
    .refine((text) => countCharacters(text) <= max, `Keep the ${name} to ${max} characters`);
}

/** An optional text field. Left blank, it has no value. */
export function blankAsNull<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string('Must be text')
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable())
    .optional();
}

export const emailField = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .overwrite((address) => address.replaceAll('’', "'"))
  .min(1, 'Enter your e-mail address')
  .max(EMAIL_MAX_LENGTH, 'That e-mail address is too long')
  .pipe(z.email('Enter an e-mail address like name@example.ie'));

export function uuidField(name: string) {
  return z.guid(`${name} must be a UUID`).toLowerCase();
}

export function jsonBody<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.object(shape, 'The body must be a JSON object');
}
