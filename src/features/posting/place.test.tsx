import {
  CAMPBELTOWN,
  CASTLEBAR,
  choose,
  coordinateOf,
  CORK_CITY,
  expectToast,
  fillInListing,
  holdReplies,
  HOLYHEAD,
  kmNorthOf,
  makeMapReady,
  openNewListing,
  passTime,
  placePin,
  press,
  sendFix,
  setUpApp,
  ST_DAVIDS_HEAD,
  takeOverClock,
  type,
} from '@test/support/phone';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const app = setUpApp();
const LOOKUP = 'GET /places/lookup';

beforeEach(() => openNewListing(app));

const findCounty = (county) => screen.findByRole('button', { name: `County: ${county}` });

test('a pin fills in the town and county', async () => {
  await placePin(CASTLEBAR);

  await findCounty('Mayo');
  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Castlebar');
});

test('the pin can be dragged', async () => {
  await placePin(CORK_CITY);
  await press('Move the pin');
  await makeMapReady();

  fireEvent(screen.getByTestId('pin'), 'dragEnd', {
    nativeEvent: { coordinate: coordinateOf(CASTLEBAR) },
  });
  await press('Use this spot');

  expect(await findCounty('Mayo')).toBeOnTheScreen();
});

test('"Use my location" rounds to about 100 m', async () => {
  await press('Use my location');

  await sendFix(app, { lat: 51.898_47, lng: -8.475_61 });
  await findCounty('Cork');

  expect(app.api.requestsTo(LOOKUP)[0].query).toEqual({ lat: '51.898', lng: '-8.476' });
});

test('an approximate position asks for the pin to be adjusted', async () => {
  takeOverClock();
  await press('Use my location');

  await sendFix(app, { ...CORK_CITY, accuracyMetres: 2000 });
  await passTime(10_000);

  expect(await screen.findByText(/Please adjust the pin/)).toBeOnTheScreen();
});

test('a late fix does not move a pin placed by hand', async () => {
  await press('Use my location');
  await placePin(CASTLEBAR);

  await sendFix(app, CORK_CITY);
  await findCounty('Mayo');

  expect(app.phone.preferences.everything()).toContain(`"lat":${CASTLEBAR.lat}`);
});

test('a late lookup does not overwrite a typed town', async () => {
  const release = holdReplies(app.api, LOOKUP);
  await placePin(CORK_CITY);
  await type('Town', 'Shandon');

  release();
  await findCounty('Cork');

  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Shandon');
});

test('a late lookup does not overwrite a chosen county', async () => {
  const release = holdReplies(app.api, LOOKUP);
  await placePin(CASTLEBAR);
  await press(/^County/);
  await choose('Galway');

  release();
  await screen.findByDisplayValue('Castlebar');

  expect(await findCounty('Galway')).toBeOnTheScreen();
});

test('nudging the pin keeps a typed town', async () => {
  await type('Town', 'Shandon');
  const release = holdReplies(app.api, LOOKUP);
  await placePin(CORK_CITY);

  await placePin(kmNorthOf(CORK_CITY, 0.3));
  release();
  await findCounty('Cork');

  expect(screen.getByLabelText('Town')).toHaveDisplayValue('Shandon');
});

test('moving the pin to another place renames it', async () => {
  await placePin(CORK_CITY);
  await type('Town', 'Shandon');

  await placePin(CASTLEBAR);

  await waitFor(() => expect(screen.getByLabelText('Town')).toHaveDisplayValue('Castlebar'));
});

test("a moved pin never keeps the old place's name while its own is on the way", async () => {
  await placePin(CORK_CITY);
  await findCounty('Cork');
  holdReplies(app.api, LOOKUP);

  await placePin(CASTLEBAR);

  expect(screen.getByLabelText('Town')).toHaveDisplayValue('');
});

test.each([
  ['Holyhead', HOLYHEAD],
  ["St David's Head", ST_DAVIDS_HEAD],
  ['Campbeltown', CAMPBELTOWN],
])('a pin at %s blocks Save', async (_, pin) => {
  await fillInListing();
  await placePin(pin);
  await screen.findByText('Location must be in Ireland');

  await press('Save');
  await expectToast('Location must be in Ireland');

  expect(app.api.requestsTo('POST /listings')).toEqual([]);
});
