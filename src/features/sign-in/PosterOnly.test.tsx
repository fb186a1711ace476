import {
  expectToast,
  failWith,
  press,
  pressRetryIn,
  setUpApp,
  signInWithCode,
  type,
} from '@test/support/phone';
import { screen } from '@testing-library/react-native';

const app = setUpApp();

async function signInAtPost() {
  await app.launch('/post');
  await signInWithCode(app);
  await screen.findByText('My listings');
}

async function askForCode() {
  await app.launch('/post');
  await type('Your e-mail', 'mary@example.ie');
  await press('Send code');
}

test('an address and its code lead to My listings', async () => {
  await signInAtPost();

  expect(await screen.findByText('You have no listings yet')).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  await signInAtPost();

  await app.restart('/post');

  expect(screen.getByText('My listings')).toBeOnTheScreen();
});

test('the token is kept in the secure store and nowhere else', async () => {
  await signInAtPost();
  const [token] = app.api.store.sessions.keys();

  const holders = ['secrets', 'preferences', 'cache'].filter((name) =>
    app.phone[name].everything().includes(token),
  );

  expect(holders).toEqual(['secrets']);
});

test('a session left in the keychain by an earlier install is not used', async () => {
  app.signIn();
  app.phone.preferences.removeItem('hasRunBefore');

  await app.launch('/post');

  expect(screen.getByText('Sign in to post')).toBeOnTheScreen();
});

test('a wrong code says so', async () => {
  await askForCode();

  await type('6-digit code', '000000');
  await press('Sign in');

  await expectToast('That code is not right');
});

test('a code that could not be sent can be retried', async () => {
  app.api.answer('POST /auth/code', failWith(502));
  await askForCode();
  await expectToast('Retry');
  app.api.restore('POST /auth/code');

  await pressRetryIn('toast');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('a 401 returns to sign-in', async () => {
  app.signIn();
  app.api.store.sessions.clear();

  await app.launch('/post');

  expect(await screen.findByText('Sign in to post')).toBeOnTheScreen();
});
