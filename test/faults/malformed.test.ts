import fc from 'fast-check';
import { readdir } from 'node:fs/promises';
import { beforeEach, expect, test } from 'vitest';
import { plainJpeg } from '../support/images.ts';
import { signIn } from '../support/poster.ts';
import { feedbackFields, ISLAND_BOUNDS, listingFields, messageFields } from '../support/samples.ts';
import { setUpServer } from '../support/setUpServer.ts';

const server = setUpServer();
const RUNS = { seed: 2027, numRuns: 150 };
const SOME_ID = '0b9f6c1e-6a4b-4c55-9a57-0d5f3f1f7a10';

const oddText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\u0000',
    'a\u0000b',
    'NaN',
    '-0',
    '1e999',
    '1e-320',
    '9'.repeat(40),
    '0000-00-00',
    '0001-01-01',
    "'",
    '\\',
    '%',
    'a'.repeat(3000),
  ),
  fc.constantFrom(
    '1e-320,1e-320,1e-319,1e-319',
    '-53,172',
    '1e-323,0',
    '1e-200,1e-200',
    `9999999999999_${SOME_ID}`,
  ),
  fc.string({ unit: 'binary' }),
);
const oddValue = fc.oneof(
  oddText,
  fc.constant('lone \uD83D surrogate'),
  fc.double(),
  fc.jsonValue({ maxDepth: 2 }),
);

const QUERIES = {
  '/listings': { bounds: ISLAND_BOUNDS, type: '', petType: '', limit: '', cursor: '' },
  '/listings/counts': { bounds: ISLAND_BOUNDS, cursor: '' },
  '/listings/search': {
    q: 'dog',
    county: '',
    near: '52,-8',
    radiusKm: '100',
    withinDays: '',
    cursor: '',
  },
  '/places/lookup': { lat: '53', lng: '-8' },
};

const BODIES = [
  ['post', '/auth/code', { email: 'mary@example.ie' }],
  ['post', '/auth/verify', { email: 'mary@example.ie', code: '123456' }],
  ['post', '/photos', { photo: '' }],
  ['post', '/listings', listingFields({ id: null, photoKey: null })],
  ['patch', `/listings/${SOME_ID}`, listingFields({ photoKey: null, status: undefined })],
  ['post', `/listings/${SOME_ID}/contact`, messageFields({ id: null })],
  ['post', '/feedback', feedbackFields({ id: null, email: null })],
];

let mary;

beforeEach(async () => {
  mary = await signIn(server);
  await mary.postListing({ id: SOME_ID });
});

function expectNoServerError(inputs, send) {
  const property = fc.asyncProperty(inputs, async (input) => {
    // A rate limit would otherwise turn the input away before it could do any harm.
    await server.sql('delete from rate_limits');
    expect((await send(input)).status).toBeLessThan(500);
  });
  return fc.assert(property, RUNS);
}

function postRaw(path, contentType, body) {
  const headers = { authorization: `Bearer ${mary.token}`, 'content-type': contentType };
  return fetch(server.url + path, { method: 'POST', headers, body });
}

test.each(Object.entries(QUERIES))(
  'an odd or repeated parameter never breaks %s',
  async (path, valid) => {
    const changes = fc.tuple(
      fc.constantFrom('set', 'set', 'append'),
      fc.constantFrom(...Object.keys(valid)),
      oddText,
    );

    await expectNoServerError(changes, ([operation, name, text]) => {
      const query = new URLSearchParams(valid);
      query[operation](name, text);
      return server.get(path, query);
    });
  },
);

test.each(BODIES)('an odd field never breaks %s %s', async (method, path, valid) => {
  const changes = fc.tuple(fc.constantFrom(...Object.keys(valid)), oddValue);
  const bodies = fc.oneof(
    { weight: 1, arbitrary: oddValue },
    { weight: 9, arbitrary: changes.map(([name, value]) => ({ ...valid, [name]: value })) },
  );

  await expectNoServerError(bodies, (body) => mary[method](path, body));
});

test.each([
  ['get', '/listings/*'],
  ['get', '/listings/*/matches'],
  ['get', '/photos/*.jpg'],
  ['get', '/l/*'],
  ['delete', '/listings/*'],
])('an odd name never breaks %s %s', async (method, pattern) => {
  await expectNoServerError(oddText, (text) =>
    mary[method](pattern.replace('*', encodeURIComponent(text))),
  );
});

test('a broken escape in the address gets our own kind of error', async () => {
  expect(await server.get('/listings/%E0%A4%A')).toMatchObject({
    status: 400,
    body: { error: { code: 'bad_input' } },
  });
});

test('JSON that is cut off is 400', async () => {
  expect((await postRaw('/feedback', 'application/json', '{"body":"The m')).status).toBe(400);
});

test.each([0, 20, 95, 1500])(
  'an upload cut off after %d bytes is 400, and stores nothing',
  async (length) => {
    const head = '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
    const body = Buffer.concat([Buffer.from(head), await plainJpeg()], length);

    const { status } = await postRaw('/photos', 'multipart/form-data; boundary=edge', body);

    expect({ status, files: await readdir(server.photoFolder) }).toEqual({
      status: 400,
      files: [],
    });
  },
);
