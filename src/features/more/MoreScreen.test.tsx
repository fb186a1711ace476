import { expectToast, openNewListing, openTab, press, setUpApp, type } from '@test/support/phone';
import { screen, waitFor } from '@testing-library/react-native';

const app = setUpApp();

async function sendFeedback() {
  await press('Feedback');
  await type('Message', 'The map is very handy.');
  await press('Send feedback');
  await expectToast('We have your feedback');
}

async function signOut() {
  await press('Sign out');
}

async function deleteAccount() {
  await press('Delete account');
  await press('Delete my account');
  await expectToast('Your account is deleted');
}

test('feedback needs no address, and carries the version', async () => {
  await app.launch('/more');

  await sendFeedback();

  expect(app.api.store.feedback).toMatchObject([
    { body: 'The map is very handy.', appVersion: '1.0.0' },
  ]);
});

test('the device id survives a restart', async () => {
  await app.launch('/more');
  await sendFeedback();

  await app.restart('/more');
  await sendFeedback();

  const [first, second] = app.api.store.feedback;
  expect(second.deviceId).toBe(first.deviceId);
});

test('offline, Feedback is disabled with the reason', async () => {
  await app.launch('/more');

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Feedback', disabled: true })).toHaveTextContent(
    /Needs a connection/,
  );
});

test('"Report this listing" opens feedback with its link', async () => {
  const { id } = app.api.insertListing();
  await app.launch(`/listing/${id}`);

  await press('Report this listing');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    new RegExp(`https://lorg.test/l/${id}`),
  );
});

test('"Share the app" passes on the store link', async () => {
  await app.launch('/more');

  await press('Share the app');

  expect(app.phone.share).toHaveBeenCalledWith(
    'Lorg helps lost pets get home, anywhere in Ireland.\nhttps://lorg.test/app',
  );
});

test.each([/Version 1\.0\.0/, /Privacy/, /GeoNames/])('About shows %s', async (text) => {
  await app.launch('/more');

  await press('About');

  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe.each([
  ['signing out', signOut],
  ['deleting the account', deleteAccount],
])('%s', (_, leave) => {
  beforeEach(async () => {
    await openNewListing(app);
    await type('Colour', 'Brindle');
    await press('Back');
    await openTab('More');
    await leave();
  });

  test('ends the session on the server', async () => {
    await waitFor(() => expect(app.api.store.sessions.size).toBe(0));
  });

  test('puts sign-in in place of My listings', async () => {
    await openTab('Post');

    expect(screen.getByText('Sign in to post')).toBeOnTheScreen();
  });

  test('clears the draft from the phone', () => {
    expect(app.phone.preferences.everything()).not.toContain('Brindle');
  });
});
