import { dayOf, listingFields } from '@test/support/samples.ts';
import { afterEach, expect, test, vi } from 'vitest';
import { describeBadInput } from './errors.ts';
import { listingChangesSchema, listingFieldsSchema } from './posting.ts';

afterEach(() => vi.useRealTimers());

function parse(changes) {
  return listingFieldsSchema().parse(listingFields(changes));
}

function problemsWith(changes, savedDate?) {
  const { error } = listingFieldsSchema(savedDate).safeParse(listingFields(changes));
  return error ? describeBadInput(error).fields : {};
}

test('today is accepted at 00:30 Irish summer time', () => {
  vi.setSystemTime('2026-07-14T23:30:00Z');

  expect(problemsWith({ eventDate: '2026-07-15' })).toEqual({});
});

test('tomorrow is refused', () => {
  expect(problemsWith({ eventDate: dayOf(-1) })).toEqual({
    eventDate: 'The date cannot be in the future',
  });
});

test('365 days ago is accepted', () => {
  expect(problemsWith({ eventDate: dayOf(365) })).toEqual({});
});

test('366 days ago is refused', () => {
  expect(problemsWith({ eventDate: dayOf(366) })).toEqual({
    eventDate: 'The date cannot be more than 365 days ago',
  });
});

test('a saved date stays valid after 365 days', () => {
  expect(problemsWith({ eventDate: dayOf(400) }, dayOf(400))).toEqual({});
});

test('a day that does not exist is refused', () => {
  expect(problemsWith({ eventDate: '2026-02-30' })).toEqual({
    eventDate: 'Enter the date as YYYY-MM-DD',
  });
});

test('spaces and line breaks in a name collapse', () => {
  expect(parse({ contactName: '  Mary \r\n  Ní Bhriain ' }).contactName).toBe('Mary Ní Bhriain');
});

test('a description keeps its line breaks', () => {
  expect(parse({ description: 'Red collar.\r\nVery shy.' }).description).toBe(
    'Red collar.\nVery shy.',
  );
});

test('control characters are dropped', () => {
  expect(parse({ colour: 'Bla\u0000ck' }).colour).toBe('Black');
});

test.each(['petName', 'breed', 'contactPhone'])('a blank %s has no value', (field) => {
  expect(parse({ [field]: '  ' })[field]).toBeNull();
});

test.each([
  ['nine letters', 'a'.repeat(9)],
  ['five emoji', '🐶'.repeat(5)],
  ['1001 letters', 'a'.repeat(1001)],
])('a description of %s is refused', (_, description) => {
  expect(problemsWith({ description })).toHaveProperty('description');
});

test('a contact name of 61 characters is refused', () => {
  expect(problemsWith({ contactName: 'a'.repeat(61) })).toEqual({
    contactName: 'Keep the contact name to 60 characters',
  });
});

test('changes hold only the fields that were sent', () => {
  expect(listingChangesSchema(dayOf(1)).parse({ colour: 'Black' })).toStrictEqual({
    colour: 'Black',
  });
});
