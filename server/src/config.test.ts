import { expect, test } from 'vitest';
import { readConfig } from './config.ts';

const SETTINGS = {
  DATABASE_URL: 'postgres://lorg:password@localhost/lorg',
  PUBLIC_URL: 'https://example.ie',
  PHOTO_DIR: 'photos',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Lorg <no-reply@example.ie>',
  FEEDBACK_TO: 'operator@example.ie',
  LOGIN_CODE_SECRET: 'sixteen or more characters',
  TRUST_PROXY: '1',
};

test.each(Object.keys(SETTINGS))('a missing %s is named', (name) => {
  expect(() => readConfig({ ...SETTINGS, [name]: undefined })).toThrow(name);
});

test.each([
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', ''],
  ['PUBLIC_URL', 'example.ie'],
  ['LOGIN_CODE_SECRET', 'short'],
])('%s of %j is named as malformed', (name, value) => {
  expect(() => readConfig({ ...SETTINGS, [name]: value })).toThrow(name);
});

test('the server listens on 127.0.0.1:4000 unless told otherwise', () => {
  expect(readConfig(SETTINGS)).toMatchObject({ HOST: '127.0.0.1', PORT: 4000 });
});

test('a trailing slash on PUBLIC_URL is dropped', () => {
  expect(readConfig({ ...SETTINGS, PUBLIC_URL: 'https://example.ie/' }).PUBLIC_URL).toBe(
    'https://example.ie',
  );
});
