import {
  coordinateOf,
  CORK_CITY,
  DUBLIN_CITY,
  expectToast,
  kmNorthOf,
  makeMapReady,
  mapMoves,
  nativeMap,
  openMapAt,
  panTo,
  passTime,
  press,
  sendFix,
  sendMapEvent,
  setUpApp,
  takeOverClock,
} from '@test/support/phone';
import { screen } from '@testing-library/react-native';

const app = setUpApp();
const IRELAND_AT_ZOOM_6 = { latitude: 53.4, longitude: -8, longitudeDelta: expect.closeTo(8.57) };
const LONDON = { lat: 51.507, lng: -0.128 };
const KM_PER_DEGREE_IN_CORK = 68.6;

beforeEach(takeOverClock);

async function openMap(access = 'ready') {
  app.phone.position.access.mockResolvedValue(access);
  await app.launch('/');
  await makeMapReady();
}

/** Leaves the app closed, with Dublin as its last view. */
async function leaveMapInDublin() {
  await openMapAt(app, DUBLIN_CITY);
  app.phone.position.lastFix.mockResolvedValue(null);
  await app.leave();
  screen.unmount();
}

const lastMove = () => mapMoves().at(-1);

test('a recent fix centres the map at once', async () => {
  await openMapAt(app, CORK_CITY);

  expect(lastMove()).toMatchObject(coordinateOf(CORK_CITY));
});

test('the map opens about 3 km across', async () => {
  await openMapAt(app, CORK_CITY);

  expect(lastMove().longitudeDelta * KM_PER_DEGREE_IN_CORK).toBeCloseTo(3, 1);
});

test('a fresh fix refines the recent one', async () => {
  await openMapAt(app, CORK_CITY);

  await sendFix(app, kmNorthOf(CORK_CITY, 0.4));

  expect(lastMove()).toMatchObject(coordinateOf(kmNorthOf(CORK_CITY, 0.4)));
});

test('an approximate fix centres the map', async () => {
  await openMap();

  await sendFix(app, { ...CORK_CITY, accuracyMetres: 3000 });

  expect(lastMove()).toMatchObject(coordinateOf(CORK_CITY));
});

test("the user's dot shows", async () => {
  await openMapAt(app, CORK_CITY);

  expect(nativeMap().props.showsUserLocation).toBe(true);
});

test('the last view shows while the position is being found', async () => {
  await leaveMapInDublin();

  await openMap();
  await passTime(9000);

  expect(lastMove()).toMatchObject(coordinateOf(DUBLIN_CITY));
});

test('no fix in 10 s shows Ireland at zoom 6', async () => {
  await leaveMapInDublin();

  await openMap();
  await passTime(10_000);

  expect(lastMove()).toMatchObject(IRELAND_AT_ZOOM_6);
});

test('a fix at 25 s still centres the map', async () => {
  await openMap();
  await passTime(25_000);

  await sendFix(app, CORK_CITY);

  expect(lastMove()).toMatchObject(coordinateOf(CORK_CITY));
});

test('neither the fallback nor a late fix moves a map that the user has moved', async () => {
  await openMap();
  await panTo(DUBLIN_CITY);
  const movesBefore = mapMoves();

  await passTime(25_000);
  await sendFix(app, CORK_CITY);

  expect(mapMoves()).toEqual(movesBefore);
});

describe('a fix while a finger rests on the map', () => {
  beforeEach(async () => {
    await openMap();
    await sendMapEvent('touchStart');
    await sendFix(app, CORK_CITY);
  });

  test('does not move it', () => {
    expect(lastMove()).toMatchObject(IRELAND_AT_ZOOM_6);
  });

  test('centres it once the finger lifts', async () => {
    await sendMapEvent('touchEnd');

    expect(lastMove()).toMatchObject(coordinateOf(CORK_CITY));
  });
});

test('a denied permission shows Ireland at zoom 6', async () => {
  await leaveMapInDublin();

  await openMap('denied');

  expect(lastMove()).toMatchObject(IRELAND_AT_ZOOM_6);
});

describe.each([
  ['denied', 'Lorg needs location permission', 'app'],
  ['switchedOff', 'Location is switched off', 'location'],
])('with location %s', (access, hint, settingsPage) => {
  beforeEach(() => openMap(access));

  test('a hint says so', () => {
    expect(screen.getByText(hint)).toBeOnTheScreen();
  });

  test('the hint opens settings', async () => {
    await press('Open settings');

    expect(app.phone.openSettings).toHaveBeenCalledWith(settingsPage);
  });

  test('coming back with it fixed centres the map', async () => {
    app.phone.position.access.mockResolvedValue('ready');

    await app.leaveAndReturn();
    await sendFix(app, CORK_CITY);

    expect(lastMove()).toMatchObject(coordinateOf(CORK_CITY));
  });
});

describe('after a first fix and a pan', () => {
  beforeEach(async () => {
    await openMap();
    await sendFix(app, kmNorthOf(CORK_CITY, 9));
    await panTo(DUBLIN_CITY);
  });

  test('"Locate me" centres the map again', async () => {
    await press('Locate me');
    await sendFix(app, CORK_CITY);

    expect(lastMove()).toMatchObject(coordinateOf(CORK_CITY));
  });

  test('"Locate me" shows that it is working', async () => {
    await press('Locate me');

    expect(screen.getByRole('button', { name: 'Locate me' })).toBeBusy();
  });

  test('"Locate me" says when it fails', async () => {
    await press('Locate me');
    await passTime(10_000);

    await expectToast('Could not find your position');
  });

  test('returning to the app does not move the map', async () => {
    const movesBefore = mapMoves();

    await app.leaveAndReturn();
    await sendFix(app, CORK_CITY);

    expect(mapMoves()).toEqual(movesBefore);
  });
});

test('a position outside Ireland centres there', async () => {
  await openMapAt(app, LONDON);

  expect(lastMove()).toMatchObject(coordinateOf(LONDON));
});

test('"Show Ireland" comes back from abroad', async () => {
  await openMapAt(app, LONDON);

  await press('Show Ireland');

  expect(lastMove()).toMatchObject(IRELAND_AT_ZOOM_6);
});

test('leaving the app stops every watch', async () => {
  await openMap();
  await passTime(4000);

  await app.leave();

  expect(app.phone.position.watching()).toEqual([]);
});

test('opening a shared link does not ask for the position', async () => {
  await app.launch(`/listing/${app.api.insertListing().id}`);
  await passTime(1000);

  expect(app.phone.position.access).not.toHaveBeenCalled();
});
