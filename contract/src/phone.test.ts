import { expect, test } from 'vitest';
import { normalisePhone } from './phone.ts';

test.each([
  '087 123 4567',
  '(087) 123-4567',
  '00353 87 1234567',
  '+353 (0)87 1234567',
  ' 087.123.4567 ',
  '87 123 4567',
  '353871234567',
  '\u202A+353\u00A087\u00A0123\u20114567\u202C',
])('%j is the Irish mobile +353871234567', (typed) => {
  expect(normalisePhone(typed)).toBe('+353871234567');
});

test.each(['028 9024 5133', '048 9024 5133', '+44 28 9024 5133'])(
  '%s is a Belfast number',
  (typed) => {
    expect(normalisePhone(typed)).toBe('+442890245133');
  },
);

test('a short 028 number is in Skibbereen, not Belfast', () => {
  expect(normalisePhone('028 21234')).toBe('+3532821234');
});

test('a British mobile is accepted', () => {
  expect(normalisePhone('07400 123456')).toBe('+447400123456');
});

test.each([
  '087 123 456',
  '087 123 45678',
  '087 023 45678',
  '12345',
  '285 1234',
  '9123 4567',
  '023 881 23456',
  'ring me',
])('%s is refused', (typed) => {
  expect(normalisePhone(typed)).toBeNull();
});
