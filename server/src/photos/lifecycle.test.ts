import { plainJpeg, postWithPhoto } from '@test/support/images.ts';
import { signIn } from '@test/support/poster.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { readdir } from 'node:fs/promises';
import { beforeEach, expect, test } from 'vitest';

const server = setUpServer();
let mary;

beforeEach(async () => {
  mary = await signIn(server);
});

async function uploadAs(poster) {
  return (await poster.upload({ photo: await plainJpeg() })).body.photoKey;
}

test('a photo may be cached by the phone alone', async () => {
  const { photoUrl } = await postWithPhoto(mary);

  expect((await server.get(photoUrl)).headers.get('cache-control')).toMatch(/^private/);
});

test("another poster's upload cannot be attached", async () => {
  const photoKey = await uploadAs(await signIn(server, 'other@example.ie'));

  expect((await mary.postListing({ photoKey })).body.error.fields).toHaveProperty('photoKey');
});

test('a photo goes on one listing only', async () => {
  const { photoKey } = await postWithPhoto(mary);

  expect((await mary.postListing({ photoKey })).body.error.fields).toHaveProperty('photoKey');
});

test('a repeated post keeps its photo', async () => {
  const { id, photoKey, photoUrl } = await postWithPhoto(mary);

  await mary.postListing({ id, photoKey });

  expect((await server.get(photoUrl)).status).toBe(200);
});

test('a replaced photo leaves the disk', async () => {
  const { id } = await postWithPhoto(mary);
  const photoKey = await uploadAs(mary);

  await mary.patch(`/listings/${id}`, { photoKey });

  expect(await readdir(server.photoFolder)).toEqual([`${photoKey}-thumb.jpg`, `${photoKey}.jpg`]);
});

test("a deleted listing's photo leaves the disk", async () => {
  const { id } = await postWithPhoto(mary);

  await mary.delete(`/listings/${id}`);

  expect(await readdir(server.photoFolder)).toEqual([]);
});

test.each(['photoUrl', 'thumbUrl', 'webUrl'])(
  'the %s of a removed listing is 404',
  async (field) => {
    const listing = await postWithPhoto(mary);

    await server.setStatus(listing.id, 'removed');

    expect((await server.get(listing[field])).status).toBe(404);
  },
);

test('a name that is no photo is 404', async () => {
  expect((await server.get('/photos/..%2Fnotes.txt')).status).toBe(404);
});
