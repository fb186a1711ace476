import { formatDay } from '@lorg/contract';
import {
  CASTLEBAR,
  choose,
  coordinateOf,
  CORK_CITY,
  dayOf,
  daysAgo,
  DUBLIN_CITY,
  expectPins,
  expectRows,
  findTab,
  kmNorthOf,
  makeMapReady,
  mapMoves,
  nativeMap,
  openMapAt,
  press,
  replyWith,
  rowTitles,
  scrollPastRows,
  sendMapEvent,
  setUpApp,
  tapMarker,
  times,
} from '@test/support/phone';
import { screen, waitFor, within } from '@testing-library/react-native';

const app = setUpApp();

describe('with one pin', () => {
  beforeEach(async () => {
    app.api.insertListing({ ...kmNorthOf(CORK_CITY, 0.4), town: 'Shandon', photoKey: 'bran' });
    await openMapAt(app, CORK_CITY);
    await expectPins(['red']);
  });

  test('its card sums the listing up, with the distance', async () => {
    await tapMarker('pin');

    const summary = `Lost, Bran, Dog · Beagle · Brown, Shandon, Cork, ${formatDay(dayOf(1))} · 400 m away`;
    expect(within(screen.getByTestId('card')).getByRole('button')).toHaveAccessibleName(summary);
  });

  test('its card shows the thumbnail', async () => {
    await tapMarker('pin');

    expect(screen.getByTestId('photo').props.source).toMatchObject([
      { uri: 'https://lorg.test/photos/bran-thumb.jpg' },
    ]);
  });

  test('opening a card renders no marker again', async () => {
    app.phone.map.Pin.mockClear();

    await tapMarker('pin');

    expect(app.phone.map.Pin).not.toHaveBeenCalled();
  });

  test("the card leaves room below it for the map's legal link", () => {
    const room =
      screen.getByTestId('map-foot').props.style.bottom - nativeMap().props.mapPadding.bottom;

    expect(room).toBeGreaterThanOrEqual(32);
  });

  test('a tap on the map closes the card', async () => {
    await tapMarker('pin');

    await sendMapEvent('press', { action: 'press', coordinate: coordinateOf(CORK_CITY) });

    expect(screen.queryByTestId('card')).toBeNull();
  });

  test("the map press that iOS sends after a marker's does not close the card", async () => {
    await tapMarker('pin');
    await sendMapEvent('markerPress');

    await sendMapEvent('press', { action: 'press', coordinate: coordinateOf(CORK_CITY) });

    expect(screen.getByTestId('card')).toBeOnTheScreen();
  });

  test('the card closes for good when its listing leaves', async () => {
    await tapMarker('pin');

    await choose('Found');
    await choose('Both');
    await expectPins(['red']);

    expect(screen.queryByTestId('card')).toBeNull();
  });

  test('the card opens Details on the Pet tab', async () => {
    await tapMarker('pin');

    await press(/Bran/);

    expect(await findTab('Pet')).toBeSelected();
  });

  test('Back from Details returns to the same view and card', async () => {
    await tapMarker('pin');
    const movesBefore = mapMoves();

    await press(/Bran/);
    await press('Back');
    await sendMapEvent('mapReady');

    expect(screen.getByTestId('card')).toBeOnTheScreen();
    expect(mapMoves()).toEqual(movesBefore);
  });
});

describe('with pins that would cover each other', () => {
  beforeEach(async () => {
    app.api.insertListing({ type: 'lost' });
    app.api.insertListing({ type: 'lost', ...kmNorthOf(CORK_CITY, 0.05) });
    app.api.insertListing({ type: 'found', ...kmNorthOf(CORK_CITY, 0.1) });
    await openMapAt(app, CORK_CITY);
  });

  test('one bubble counts the lost and the found', async () => {
    expect(await screen.findByLabelText('2 lost, 1 found')).toBeOnTheScreen();
  });

  test('tapping the bubble zooms in until they part', async () => {
    await tapMarker('bubble');

    await expectPins(['green', 'red', 'red']);
  });
});

test('listings on the same spot open as rows', async () => {
  app.api.insertListings([{ petName: 'Bran' }, { petName: 'Sceolán' }]);
  app.api.insertListing({ petName: 'Elsewhere', ...kmNorthOf(CORK_CITY, 1) });
  await openMapAt(app, CORK_CITY);

  await tapMarker('bubble');

  await expectRows(['Bran', 'Sceolán']);
});

test('List opens what is in view as rows', async () => {
  app.api.insertListings([{ petName: 'Bran' }, { petName: 'Faraway', ...DUBLIN_CITY }]);
  await openMapAt(app, CORK_CITY);

  await press('List');

  await expectRows(['Bran']);
});

test('Back from Details returns to the same place in List', async () => {
  app.api.insertListings(
    times(40, (index) => ({ petName: `Pet ${index}`, createdAt: daysAgo(index) })),
  );
  await openMapAt(app, CORK_CITY);
  await screen.findByTestId('bubble');
  await press('List');
  await scrollPastRows(30);

  await press(/Pet 31/);
  await press('Back');

  await waitFor(() => expect(rowTitles()).toContain('Pet 31'));
});

test('a listing that turns out to be gone leaves List', async () => {
  app.api.insertListings([{ petName: 'Bran' }, { petName: 'Sceolán' }]);
  await openMapAt(app, CORK_CITY);
  await press('List');
  await expectRows(['Bran', 'Sceolán']);
  app.api.store.listings.pop();

  await press(/Sceolán/);
  await press('Back');

  await expectRows(['Bran']);
});

describe('with 250 new listings in Dublin and an older one in Mayo', () => {
  beforeEach(async () => {
    app.api.insertListings(times(250, () => DUBLIN_CITY));
    app.api.insertListing({ ...CASTLEBAR, petName: 'Maigheo', createdAt: daysAgo(9) });
    const cells = [
      { ...DUBLIN_CITY, lost: 50, found: 0 },
      { ...CASTLEBAR, lost: 1, found: 0 },
    ];
    app.api.answer('GET /listings/counts', replyWith({ cells }));
    await app.launch('/');
    await makeMapReady();
    await screen.findAllByTestId('bubble');
  });

  test.each(['250 lost, 0 found', '1 lost, 0 found'])('a bubble shows %s', (label) => {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('only the listings after the first page are counted', () => {
    expect(app.api.requestsTo('GET /listings/counts')[0].query.cursor).toMatch(/^\d+_/);
  });

  test('List pages on to the oldest', async () => {
    await press('List');
    await screen.findAllByTestId('listing');

    await scrollPastRows(196);
    await screen.findByText('No more listings');
    await scrollPastRows(247);

    await waitFor(() => expect(rowTitles()).toContain('Maigheo'));
  });
});
