import { countStatuses } from '@test/support/client.ts';
import { plainImage, plainJpeg } from '@test/support/images.ts';
import { signIn } from '@test/support/poster.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { rm } from 'node:fs/promises';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';

const server = setUpServer();
const FIVE_MB = 5 * 1024 * 1024;
let mary;

beforeEach(async () => {
  mary = await signIn(server);
});

async function metadataAt(url) {
  return sharp((await server.get(url)).bytes).metadata();
}

async function paddedJpeg(bytes) {
  return Buffer.concat([await plainJpeg()], bytes);
}

test('a large photo is stored at 1600 px', async () => {
  const { body } = await mary.upload({ photo: await plainJpeg(2000, 4000) });

  expect(await metadataAt(body.photoUrl)).toMatchObject({ width: 800, height: 1600 });
});

test('a missing thumbnail is made at 320 px', async () => {
  const { body } = await mary.upload({ photo: await plainJpeg(800, 600) });

  expect(await metadataAt(body.thumbUrl)).toMatchObject({ width: 320, height: 240 });
});

test("the phone's own thumbnail is used", async () => {
  const { body } = await mary.upload({
    photo: await plainJpeg(),
    thumbnail: await plainJpeg(90, 90),
  });

  expect(await metadataAt(body.thumbUrl)).toMatchObject({ width: 90, height: 90 });
});

test('a photo taken sideways is stored upright', async () => {
  const photo = await plainImage(800, 600).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { body } = await mary.upload({ photo });

  expect(await metadataAt(body.photoUrl)).toMatchObject({ width: 600, height: 800 });
});

test('a photo is stored without its GPS position', async () => {
  const position = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 53/1 54/1' } };
  const photo = await plainImage().withExif(position).jpeg().toBuffer();

  const { body } = await mary.upload({ photo });

  expect(await metadataAt(body.photoUrl)).not.toHaveProperty('exif');
});

test.each([
  ['a PNG', () => plainImage().png().toBuffer(), 'The photo must be a JPEG'],
  ['an empty file', () => Buffer.alloc(0), 'The photo must be a JPEG'],
  [
    'half a JPEG',
    async () => (await plainJpeg()).subarray(0, 1500),
    'The photo is damaged or incomplete',
  ],
  ['51 megapixels', () => plainJpeg(8500, 6000), 'The photo must be at most 50 megapixels'],
])('%s is refused by name', async (_, makeFile, message) => {
  const reply = await mary.upload({ photo: await makeFile() });

  expect(reply).toMatchObject({ status: 400, body: { error: { fields: { photo: message } } } });
});

test.each([
  [FIVE_MB, 201],
  [FIVE_MB + 1, 413],
])('a photo of %d bytes gets %d', async (bytes, status) => {
  expect((await mary.upload({ photo: await paddedJpeg(bytes) })).status).toBe(status);
});

test('an upload without a photo says what is missing', async () => {
  const { body } = await mary.upload({ picture: await plainJpeg() });

  expect(body.error.message).toBe('The upload needs a file named photo');
});

test('a poster makes 400 uploads a day', async () => {
  const photo = await plainJpeg();
  await mary.upload({ photo });
  await server.sql(`update rate_limits set points = 399 where key like 'uploadsPerPoster%'`);

  const replies = [await mary.upload({ photo }), await mary.upload({ photo })];

  expect(countStatuses(replies)).toEqual({ 201: 1, 429: 1 });
});

test('a volume that cannot be written gives a clear 503', async () => {
  await rm(server.photoFolder, { recursive: true });

  const reply = await mary.upload({ photo: await plainJpeg() });

  expect(reply).toMatchObject({
    status: 503,
    body: { error: { message: 'We cannot store photos just now' } },
  });
});
