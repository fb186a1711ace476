import {
  choose,
  CORK_CITY,
  expectRows,
  holdReplies,
  kmNorthOf,
  passTime,
  press,
  sendFix,
  setFilter,
  setUpApp,
  takeOverClock,
  type,
} from '@test/support/phone';
import { screen, within } from '@testing-library/react-native';

const app = setUpApp();

function searches() {
  return app.phone.http.request.mock.calls.map(([request]) => request.params);
}

beforeEach(async () => {
  app.api.insertListing({ petName: 'Bran', ...kmNorthOf(CORK_CITY, 0.4) });
  app.api.insertListing({ petName: 'Pangur', type: 'found', petType: 'cat', county: 'Derry' });
  await app.launch('/search');
  await expectRows(['Bran', 'Pangur']);
});

test.each([
  ['listing type', () => choose('Found')],
  ['pet type', () => setFilter('Pet type', 'Cat')],
  ['county', () => setFilter('County', 'Derry')],
])('the %s narrows the rows', async (_, narrow) => {
  await narrow();

  await expectRows(['Pangur']);
});

test('no match says so', async () => {
  await setFilter('Pet type', 'Horse');

  expect(await screen.findByText('No listings match these filters.')).toBeOnTheScreen();
});

test('skeletons stand in while a search loads', async () => {
  holdReplies(app.api, 'GET /listings/search');

  await choose('Found');

  expect(screen.getByRole('progressbar', { name: 'Loading listings' })).toBeOnTheScreen();
});

test('one tap clears the filters', async () => {
  await choose('Lost');
  await setFilter('Pet type', 'Cat');

  await press('Clear filters');

  await expectRows(['Bran', 'Pangur']);
});

test('the filters survive a restart', async () => {
  await setFilter('Pet type', 'Cat');

  await app.restart('/search');

  await expectRows(['Pangur']);
});

test.each([
  ['londonderry', ['Derry']],
  [' Co. CORK ', ['Cork']],
  ['meath', ['Meath', 'Westmeath']],
])('typing %j in the county picker leaves %j', async (typed, counties) => {
  await press('County: Any');

  await type('Find a county', typed);

  const options = within(screen.getByTestId('sheet')).getAllByRole('radio');
  expect(options.map((option) => option.props.accessibilityLabel)).toEqual(counties);
});

test('typing sends one search, once it stops', async () => {
  takeOverClock();
  app.phone.http.request.mockClear();

  for (const typed of ['l', 'la', 'lab ']) {
    await type('Search words', typed);
    await passTime(200);
  }
  await passTime(200);

  expect(searches()).toMatchObject([{ q: 'lab' }]);
});

test('"Past week" asks for seven days', async () => {
  await setFilter('When', 'Past week');

  expect(searches().at(-1)).toMatchObject({ withinDays: 7 });
});

describe('near me', () => {
  test('sends the position rounded to about 100 m', async () => {
    await setFilter('Near me', 'Within 10 km');

    await sendFix(app, { lat: 51.898_47, lng: -8.475_61 });

    expect(searches().at(-1)).toMatchObject({ near: '51.898,-8.476', radiusKm: 10 });
  });

  test('adds the distance to a row', async () => {
    await setFilter('Near me', 'Within 2 km');

    await sendFix(app, CORK_CITY);

    const row = 'Lost, Bran, Dog · Beagle · Brown, Cork, Cork, Yesterday · 400 m away';
    expect(await screen.findByRole('button', { name: row })).toBeOnTheScreen();
  });

  test('does not search again when the fix only wanders', async () => {
    app.phone.position.lastFix.mockResolvedValue(CORK_CITY);
    await setFilter('Near me', 'Within 2 km');
    app.phone.http.request.mockClear();

    await sendFix(app, kmNorthOf(CORK_CITY, 0.15));

    expect(searches()).toEqual([]);
  });

  test('says why there is no position', async () => {
    app.phone.position.access.mockResolvedValue('switchedOff');

    await setFilter('Near me', 'Within 2 km');

    expect(await screen.findByText('Location is switched off')).toBeOnTheScreen();
  });
});
