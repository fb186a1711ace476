import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { BOTH_APIS } from '../support/bothApis.ts';
import { countStatuses } from '../support/client.ts';
import { signIn } from '../support/poster.ts';
import { CAMPBELTOWN, dayOf, HOLYHEAD, ST_DAVIDS_HEAD, times } from '../support/samples.ts';
import { setUpServer } from '../support/setUpServer.ts';

const OUTSIDE_IRELAND = {
  status: 400,
  body: { error: { message: 'Location must be in Ireland' } },
};
const ABROAD = [
  ['Holyhead', HOLYHEAD],
  ["St David's Head", ST_DAVIDS_HEAD],
  ['Campbeltown', CAMPBELTOWN],
];

describe.each(BOTH_APIS)('posting to %s', (_, start) => {
  const api = setUpServer(start);
  let mary;

  beforeEach(async () => {
    mary = await signIn(api);
  });

  async function pathOfMarys(fields = {}) {
    const { id } = await api.insertListing({ ...fields, ownerId: mary.posterId });
    return `/listings/${id}`;
  }

  test('a new listing can be searched', async () => {
    const { body } = await mary.postListing();

    expect((await api.get('/listings/search')).body.listings).toMatchObject([{ id: body.id }]);
  });

  test('the phone number is stored in E.164', async () => {
    const { body } = await mary.postListing({ contactPhone: '(087) 765-4321' });

    expect(body.contactPhone).toBe('+353877654321');
  });

  test('each bad field gets its own message', async () => {
    const { body } = await mary.postListing({ colour: ' ', eventDate: dayOf(-1) });

    expect(body.error.fields).toEqual({
      colour: 'Enter the colour',
      eventDate: 'The date cannot be in the future',
    });
  });

  test.each(ABROAD)('a listing at %s is refused', async (_, pin) => {
    expect(await mary.postListing(pin)).toMatchObject(OUTSIDE_IRELAND);
  });

  test.each(ABROAD)('a lookup at %s is refused', async (_, pin) => {
    expect(await api.get('/places/lookup', pin)).toMatchObject(OUTSIDE_IRELAND);
  });

  test('a lookup names the town and county', async () => {
    const { body } = await api.get('/places/lookup', { lat: 53.856, lng: -9.298 });

    expect(body).toEqual({ town: 'Castlebar', county: 'Mayo' });
  });

  test('an edit to one coordinate cannot move the pin abroad', async () => {
    expect(await mary.patch(await pathOfMarys(), { lng: ST_DAVIDS_HEAD.lng })).toMatchObject(
      OUTSIDE_IRELAND,
    );
  });

  test('parallel repeats of one id make one listing', async () => {
    const id = randomUUID();

    const replies = await Promise.all(times(5, () => mary.postListing({ id })));

    expect(countStatuses(replies)).toEqual({ 201: 1, 200: 4 });
  });

  test('a repeat keeps a correction made before it', async () => {
    const { body: first } = await mary.postListing({ colour: 'Blak' });

    const { body } = await mary.postListing({ id: first.id, colour: 'Black' });

    expect(body).toMatchObject({ id: first.id, colour: 'Black' });
  });

  test("a deleted listing's link cannot be taken over", async () => {
    const stranger = await signIn(api, 'stranger@example.ie');
    const { id } = (await mary.postListing()).body;
    await mary.delete(`/listings/${id}`);

    expect((await stranger.postListing({ id })).status).toBe(404);
  });

  test('an edit changes only the fields that it sends', async () => {
    const path = await pathOfMarys({ petName: 'Bran', breed: 'Beagle' });

    const { body } = await mary.patch(path, { petName: null });

    expect(body).toMatchObject({ petName: null, breed: 'Beagle' });
  });

  test('an old listing can be edited with its date unchanged', async () => {
    const path = await pathOfMarys({ eventDate: dayOf(400) });

    expect((await mary.patch(path, { eventDate: dayOf(400), colour: 'Tan' })).status).toBe(200);
  });

  test('the owner can mark a listing reunited', async () => {
    const path = await pathOfMarys();

    await mary.patch(path, { status: 'reunited' });

    expect((await api.get(path)).body.status).toBe('reunited');
  });

  test('a reunited listing cannot become active again', async () => {
    const path = await pathOfMarys({ status: 'reunited' });

    expect((await mary.patch(path, { status: 'active' })).status).toBe(400);
  });

  test.each([{ colour: 'Tan' }, { status: 'reunited' }])(
    'a removed listing refuses %j',
    async (changes) => {
      const path = await pathOfMarys({ status: 'removed' });

      expect((await mary.patch(path, changes)).status).toBe(409);
    },
  );

  test.each(['active', 'reunited'])('the owner can delete a listing that is %s', async (status) => {
    await mary.delete(await pathOfMarys({ status }));

    expect((await mary.get('/me/listings')).body.listings).toEqual([]);
  });

  test("the owner's copy of a reunited listing keeps its phone number", async () => {
    await pathOfMarys({ status: 'reunited' });

    expect((await mary.get('/me/listings')).body.listings).toMatchObject([
      { contactPhone: '+353871234567' },
    ]);
  });

  test("my listings leave out other posters' listings", async () => {
    await api.insertListing();

    expect((await mary.get('/me/listings')).body.listings).toEqual([]);
  });

  test.each([
    ['edit', (id) => mary.patch(`/listings/${id}`, { colour: 'Tan' })],
    ['delete', (id) => mary.delete(`/listings/${id}`)],
    ['post over', (id) => mary.postListing({ id })],
  ])("trying to %s another poster's listing is 403", async (_, attempt) => {
    const { id } = await api.insertListing();

    expect((await attempt(id)).status).toBe(403);
  });
});
