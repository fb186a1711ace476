import {
  CORK_CITY,
  dayOf,
  expectPins,
  expectRows,
  expectToast,
  openMapAt,
  openTab,
  press,
  setUpApp,
  type,
} from '@test/support/phone';
import { screen, waitFor } from '@testing-library/react-native';

const app = setUpApp();

function insertOwn(fields = {}) {
  return app.api.insertListing({ ...fields, ownerId: app.signIn().posterId });
}

async function openEdit(fields = {}) {
  const listing = insertOwn(fields);
  await app.launch('/post');
  await press(/Bran/);
  return listing;
}

async function rename() {
  await type('Pet’s name', 'Sceolán');
  await press('Save');
  await expectToast('Changes saved');
}

async function reunite() {
  await press('Mark reunited');
  await press('Yes, reunited');
  await expectToast('Marked as reunited');
}

async function deleteIt() {
  await press('Delete');
  await press('Delete listing');
  await expectToast('Listing deleted');
}

test('an edit changes nothing else, the photo included', async () => {
  const listing = await openEdit({ photoKey: 'bran', town: 'Shandon' });
  const before = { ...listing };

  await rename();

  expect(listing).toEqual({ ...before, petName: 'Sceolán', updatedAt: expect.any(Date) });
});

test('opening Edit and leaving it makes no draft', async () => {
  await openEdit();
  await waitFor(() => expect(app.api.requestsTo('GET /places/lookup')).toHaveLength(1));

  await press('Back');
  await press(/Bran/);

  expect(screen.queryByText('We kept your unsaved changes')).toBeNull();
});

test('the photo can be removed', async () => {
  const listing = await openEdit({ photoKey: 'bran' });

  await press('Remove photo');
  await rename();

  expect(listing.photoKey).toBeNull();
});

test("a reunited listing is edited from the owner's copy, with its phone number", async () => {
  await openEdit({ status: 'reunited' });

  expect(screen.getByLabelText('Contact phone')).toHaveDisplayValue('+353871234567');
});

test('a listing whose date has passed 365 days can be edited', async () => {
  const listing = await openEdit({ eventDate: dayOf(400) });

  await rename();

  expect(listing).toMatchObject({ petName: 'Sceolán', eventDate: dayOf(400) });
});

test('a removed listing explains itself in place of the form', async () => {
  await openEdit({ status: 'removed' });

  expect(screen.getByText('We removed this listing')).toBeOnTheScreen();
});

test('a reunited listing shows its status in My listings', async () => {
  await openEdit();

  await reunite();

  expect(await screen.findByRole('button', { name: /Bran, reunited/ })).toBeOnTheScreen();
});

test('Delete does nothing until it is confirmed', async () => {
  await openEdit();

  await press('Delete');
  await press('Cancel');

  expect(app.phone.http.request).not.toHaveBeenCalledWith(
    expect.objectContaining({ method: 'DELETE' }),
  );
});

test('a deleted listing leaves My listings', async () => {
  await openEdit();

  await deleteIt();

  expect(await screen.findByText('You have no listings yet')).toBeOnTheScreen();
});

describe.each([
  ['an edit', rename, ['Sceolán'], ['red']],
  ['a reunion', reunite, [], []],
  ['a deletion', deleteIt, [], []],
])('%s is reflected at once', (_, change, rows, pins) => {
  beforeEach(async () => {
    insertOwn();
    await openMapAt(app, CORK_CITY);
    await expectPins(['red']);
    await openTab('Search');
    await waitFor(() => expect(app.phone.cache.everything()).toContain('Bran'));
    await openTab('Post');
    await press(/Bran/);
    await change();
  });

  test('on the map', async () => {
    await openTab('Map');
    await expectPins(pins);

    await press('List');

    await expectRows(rows);
  });

  test('in search', async () => {
    await openTab('Search');

    await expectRows(rows);
  });

  test('in the offline cache', async () => {
    await waitFor(() => expect(app.phone.cache.everything()).not.toContain('Bran'));
  });
});
