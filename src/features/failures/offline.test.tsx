import { DAY_MS } from '@lorg/contract';
import {
  choose,
  dropConnection,
  DUBLIN_CITY,
  expectPins,
  expectRows,
  failWith,
  holdReplies,
  makeMapReady,
  panTo,
  pinColours,
  press,
  pressRetryIn,
  rowTitles,
  setFilter,
  setUpApp,
  takeOverClock,
} from '@test/support/phone';
import { screen, waitFor } from '@testing-library/react-native';

const app = setUpApp();
const BANNER = 'Offline – showing last loaded listings';

async function restartOffline(path = '/search') {
  await app.setOnline(false);
  await app.restart(path);
}

beforeEach(async () => {
  app.api.insertListing({ petName: 'Bran' });
  app.api.insertListing({ petName: 'Pangur', type: 'found', petType: 'cat', ...DUBLIN_CITY });
  await app.launch('/search');
  await waitFor(() => expect(app.phone.cache.everything()).toContain('Pangur'));
});

test('after a restart offline, Search shows the cached rows under the banner', async () => {
  await restartOffline();

  await screen.findByText(BANNER);
  await expectRows(['Bran', 'Pangur']);
});

test('after a restart offline, the map shows them under the banner', async () => {
  await restartOffline('/');
  await makeMapReady();

  await screen.findByText(BANNER);
  await expectPins(['green', 'red']);
});

test('they are still there a year later', async () => {
  takeOverClock();
  jest.setSystemTime(Date.now() + 365 * DAY_MS);

  await restartOffline();

  await expectRows(['Bran', 'Pangur']);
});

test('they show when the phone claims a connection but requests fail', async () => {
  app.api.answer('GET /listings/search', dropConnection);

  await app.restart('/search');

  await screen.findByText(BANNER);
  await expectRows(['Bran', 'Pangur']);
});

test('cached rows stay while a failed search is tried again', async () => {
  app.api.answer('GET /listings/search', failWith(500));
  await app.restart('/search');
  await screen.findByText(BANNER);
  holdReplies(app.api, 'GET /listings/search');

  await pressRetryIn('toast');
  await waitFor(() => expect(app.api.requestsTo('GET /listings/search')).toHaveLength(3));

  expect(rowTitles()).toHaveLength(2);
});

test('cached pins stay while the map tries its next view', async () => {
  app.api.answer('GET /listings', failWith(500));
  await app.restart('/');
  await makeMapReady();
  await screen.findByText(BANNER);
  holdReplies(app.api, 'GET /listings');

  await panTo(DUBLIN_CITY);
  await waitFor(() => expect(app.api.requestsTo('GET /listings')).toHaveLength(2));

  expect(pinColours()).toEqual(['green', 'red']);
});

test('a failed refetch does not empty the cache', async () => {
  app.api.answer('GET /listings/search', failWith(500));
  await app.restart('/search');
  await screen.findByText(BANNER);
  const savedBefore = app.phone.cache.everything();
  await waitFor(() => expect(app.phone.cache.everything()).not.toBe(savedBefore));

  await restartOffline();

  await expectRows(['Bran', 'Pangur']);
});

test.each([
  ['listing type', () => choose('Found')],
  ['pet type', () => setFilter('Pet type', 'Cat')],
  ['county', () => setFilter('County', 'Dublin')],
])('cached rows obey the %s', async (_, narrow) => {
  await restartOffline();

  await narrow();

  await expectRows(['Pangur']);
});

test('cached rows do not pose as the answer to a search that was not run', async () => {
  await restartOffline();

  await setFilter('When', 'Past week');

  await screen.findByText('This search needs a connection');
  expect(rowTitles()).toEqual([]);
});

test('cached rows do not claim to be all there is', async () => {
  await restartOffline();
  await expectRows(['Bran', 'Pangur']);

  expect(screen.queryByText('No more listings')).toBeNull();
});

test('the last search that was run keeps its own answer', async () => {
  app.api.store.listings.pop();
  await setFilter('When', 'Past week');
  await waitFor(() => expect(app.phone.cache.everything()).toContain('null,7]'));

  await restartOffline();

  await expectRows(['Bran']);
});

test('Details shows what the summary knows', async () => {
  await restartOffline();

  await press(/Bran/);

  expect(await screen.findByLabelText('Breed: Beagle')).toBeOnTheScreen();
});

test('reconnecting refreshes', async () => {
  await restartOffline();
  app.api.insertListing({ petName: 'Newest' });

  await app.setOnline(true);

  await expectRows(['Bran', 'Newest', 'Pangur']);
});

test('a listing that turns out to be gone leaves the cache', async () => {
  app.api.store.listings.pop();

  await press(/Pangur/);

  await waitFor(() => expect(app.phone.cache.everything()).not.toContain('Pangur'));
});

test.each([
  ['is cut short', (text) => text.slice(0, 80)],
  ['has another shape', (text) => text.replaceAll('"colour"', '"color"')],
])('a cache that %s is dropped', async (_, damage) => {
  // The persister reports each cache that it drops.
  const reports = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
  const damaged = damage(app.phone.cache.everything());
  app.phone.cache.getItem = () => damaged;

  await restartOffline();

  expect(await screen.findByText('This search needs a connection')).toBeOnTheScreen();
  reports.forEach((report) => report.mockRestore());
});
