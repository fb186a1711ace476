import { z } from 'zod';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
/** PostgreSQL raises an error where arithmetic on a vanishingly small number reaches zero. */
const MOST_DECIMALS = 20;
const NO_FILTER = ['', 'both', 'any'];

/** A repeated key reaches us as an array, which is the only way for it not to be a string. */
function parameter(name: string) {
  return z
    .string({
      error: ({ input }) => `${name} ${input === undefined ? 'is required' : 'must be given once'}`,
    })
    .trim();
}

export function optionalParameter<Output>(name: string, schema: z.ZodType<Output, string>) {
  return parameter(name)
    .transform((text) => (text === '' ? undefined : text))
    .pipe(schema.optional())
    .optional();
}

/** One of `values` in any case. Missing, empty, "both" and "any" filter nothing. */
export function filterParameter<const Value extends string>(
  name: string,
  values: readonly Value[],
) {
  function toListedSpelling(text: string): string | undefined {
    if (NO_FILTER.includes(text)) return undefined;
    return values.find((value) => value.toLowerCase() === text) ?? text;
  }

  return parameter(name)
    .toLowerCase()
    .transform(toListedSpelling)
    .pipe(z.enum(values, `${name} must be one of: ${values.join(', ')}`).optional())
    .optional();
}

export function decimal(name: string, min: number, max: number) {
  const message = `${name} must be a number from ${min} to ${max}`;
  return parameter(name)
    .regex(DECIMAL_PATTERN, message)
    .transform((text) => Number(Number(text).toFixed(MOST_DECIMALS)))
    .pipe(z.number(message).min(min, message).max(max, message));
}

export function wholeNumber(name: string, min: number, max: number) {
  return decimal(name, min, max).refine(Number.isInteger, `${name} must be a whole number`);
}

export function commaSeparated(name: string) {
  return parameter(name).transform((text): unknown => text.split(','));
}
