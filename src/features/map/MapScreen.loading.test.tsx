import {
  choose,
  CORK_CITY,
  DUBLIN_CITY,
  expectPins,
  failWith,
  holdReplies,
  kmNorthOf,
  makeMapReady,
  openMapAt,
  panTo,
  passTime,
  pinColours,
  pressRetryIn,
  setFilter,
  setUpApp,
  takeOverClock,
} from '@test/support/phone';
import { screen, waitFor } from '@testing-library/react-native';

const app = setUpApp();

function mapRequests() {
  return app.phone.http.request.mock.calls
    .map(([request]) => request)
    .filter(({ url }) => url === '/listings');
}

async function panAndAwaitRequest(point, degreesAcross?) {
  const countBefore = mapRequests().length;
  await panTo(point, degreesAcross);
  await waitFor(() => expect(mapRequests()).toHaveLength(countBefore + 1));
  return mapRequests().at(-1);
}

test('an empty view says so, and is no error', async () => {
  await openMapAt(app, CORK_CITY);

  await screen.findByText('No listings in this area');

  expect(screen.queryByTestId('toast')).toBeNull();
});

describe('with a lost dog and a found cat in view', () => {
  beforeEach(async () => {
    app.api.insertListing({ type: 'lost', petType: 'dog' });
    app.api.insertListing({ type: 'found', petType: 'cat', ...kmNorthOf(CORK_CITY, 0.5) });
    await openMapAt(app, CORK_CITY);
    await expectPins(['green', 'red']);
  });

  test.each([
    ['Lost', 'red'],
    ['Found', 'green'],
  ])('%s leaves only the %s pin, without waiting for the server', async (filter, colour) => {
    holdReplies(app.api, 'GET /listings');

    await choose(filter);

    expect(pinColours()).toEqual([colour]);
  });

  test('the pet type filters the pins', async () => {
    await setFilter('Pet type', 'Cat');

    expect(pinColours()).toEqual(['green']);
  });

  test('the filter survives a restart', async () => {
    await choose('Found');

    await app.restart();
    await makeMapReady();

    await expectPins(['green']);
  });

  test.each([
    [499, 0],
    [500, 1],
  ])('%d ms after the second of two pans, %d requests have gone', async (milliseconds, count) => {
    takeOverClock();
    app.phone.http.request.mockClear();

    await panTo(kmNorthOf(CORK_CITY, 1));
    await passTime(300);
    await panTo(DUBLIN_CITY);
    await passTime(milliseconds);

    expect(mapRequests()).toHaveLength(count);
  });

  test('the pins stay while the next view loads', async () => {
    holdReplies(app.api, 'GET /listings');

    await panAndAwaitRequest(kmNorthOf(CORK_CITY, 1));

    expect(pinColours()).toEqual(['green', 'red']);
  });

  test('a superseded request is cancelled', async () => {
    holdReplies(app.api, 'GET /listings');
    const superseded = await panAndAwaitRequest(kmNorthOf(CORK_CITY, 1));

    await panAndAwaitRequest(DUBLIN_CITY);

    expect(superseded.signal.aborted).toBe(true);
  });

  test('a slow reply does not overwrite a newer one', async () => {
    const { data: corkPage } = await app.phone.http.request.mock.results.at(-1).value;
    let answerLate;
    app.phone.http.request.mockReturnValueOnce(new Promise((resolve) => (answerLate = resolve)));
    await panAndAwaitRequest(kmNorthOf(CORK_CITY, 1));
    await panTo(DUBLIN_CITY);
    await expectPins([]);

    takeOverClock();
    answerLate({ data: corkPage });
    await passTime(100);

    expect(pinColours()).toEqual([]);
  });

  test('a failed load keeps the pins', async () => {
    app.api.answer('GET /listings', failWith(500));

    await panTo(kmNorthOf(CORK_CITY, 1));
    await screen.findByTestId('toast');

    expect(pinColours()).toEqual(['green', 'red']);
  });

  test('Retry loads the view that failed', async () => {
    app.api.insertListing({ type: 'lost', ...DUBLIN_CITY });
    app.api.answer('GET /listings', failWith(500));
    await panTo(DUBLIN_CITY);
    await screen.findByTestId('toast');

    app.api.restore('GET /listings');
    await pressRetryIn('toast');

    await expectPins(['red']);
  });

  test('returning to the app refreshes the pins', async () => {
    app.api.insertListing({ type: 'lost', ...kmNorthOf(CORK_CITY, 1) });

    await app.leaveAndReturn();

    await expectPins(['green', 'red', 'red']);
  });

  test.each([
    ['the whole world', { lat: 0, lng: 20 }, 360, '-180,-90,180,90'],
    ['the date line, as iOS reports it', { lat: 0, lng: 175 }, 20, '165,-10,-175,10'],
    ['the date line, as Android reports it', { lat: 0, lng: 175 }, -340, '165,-90,-175,90'],
  ])('a view of %s asks for valid bounds', async (_, centre, degreesAcross, bounds) => {
    const { params } = await panAndAwaitRequest(centre, degreesAcross);

    expect(params.bounds).toBe(bounds);
  });
});
