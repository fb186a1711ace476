import { failWith, findTab, press, replyWith, setUpApp } from '@test/support/phone';
import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

const app = setUpApp();

async function openDetails(fields = {}) {
  const { id } = app.api.insertListing(fields);
  await app.launch(`/listing/${id}`);
}

test('the Pet tab lists every detail', async () => {
  await openDetails({ eventDate: '2026-12-24', town: 'Mallow' });

  const facts = await screen.findAllByLabelText(/^[\w ]+: /);

  expect(facts.map((fact) => fact.props['aria-label'])).toEqual([
    'Pet type: Dog',
    'Name: Bran',
    'Breed: Beagle',
    'Colour: Brown',
    'Sex: Male',
    'Age: Adult',
    'Microchipped: Yes',
    'Date lost: 24 December 2026',
    'Town: Mallow',
    'County: Cork',
    'Status: Active',
  ]);
});

test('the Pet tab shows the description', async () => {
  await openDetails({ description: 'One white sock.' });

  expect(await screen.findByText('One white sock.')).toBeOnTheScreen();
});

test('a reunited listing has a badge as well as its status', async () => {
  await openDetails({ status: 'reunited' });

  expect(await screen.findAllByText('Reunited')).toHaveLength(2);
});

test('the expand button opens the full photo', async () => {
  await openDetails({ photoKey: 'bran' });

  await press('Expand photo');

  const photo = await screen.findByLabelText('Full-screen photo');
  expect(photo.props.source).toMatchObject([{ uri: 'https://lorg.test/photos/bran.jpg' }]);
});

test('the full photo closes', async () => {
  await openDetails({ photoKey: 'bran' });
  await press('Expand photo');

  await press('Close photo');

  expect(screen.queryByLabelText('Full-screen photo')).toBeNull();
});

test('with no photo there is nothing to expand', async () => {
  await openDetails();
  await screen.findByLabelText('Status: Active');

  expect(screen.queryByRole('button', { name: 'Expand photo' })).toBeNull();
});

test('a listing that is gone says so', async () => {
  await openDetails({ status: 'removed' });

  expect(await screen.findByText('This listing is no longer available')).toBeOnTheScreen();
});

test('a link that was cut short reads as gone', async () => {
  await app.launch('/listing/0b9f6c1e');

  expect(await screen.findByText('This listing is no longer available')).toBeOnTheScreen();
});

test('a listing that failed to load says that instead', async () => {
  const id = randomUUID();
  app.api.answer(`GET /listings/${id}`, failWith(500));

  await app.launch(`/listing/${id}`);

  expect(await screen.findByText('Could not load this listing')).toBeOnTheScreen();
});

test('Back from a shared link leads to the map', async () => {
  await openDetails();

  await press('Back');

  expect(await findTab('Map')).toBeSelected();
});

describe('a possible match', () => {
  async function openWithMatch(likeness) {
    const lost = app.api.insertListing();
    const found = app.api.insertListing({ type: 'found', petName: 'Stray', thumbUrl: null });
    const match = { listing: found, distanceKm: 0.41, daysApart: 1, sharedWords: [], ...likeness };
    app.api.answer(`GET /listings/${lost.id}/matches`, replyWith({ matches: [match] }));
    await app.launch(`/listing/${lost.id}`);
  }

  test.each([
    [{ sharedWords: ['black'] }, '400 m away · found next day · also black'],
    [{ daysApart: 0 }, '400 m away · found same day'],
    [{ daysApart: 9 }, '400 m away · found 9 days later'],
    [{ daysApart: -1 }, '400 m away · found 1 day earlier'],
  ])('of %j says "%s"', async (likeness, reason) => {
    await openWithMatch(likeness);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
  });

  test('opens its own Details', async () => {
    await openWithMatch({});

    await press(/Stray/);

    expect(await screen.findByText('Found dog')).toBeOnTheScreen();
  });
});
