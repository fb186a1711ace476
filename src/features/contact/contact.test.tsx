import {
  expectToast,
  failWith,
  loseReply,
  openTab,
  passTime,
  press,
  pressRetryIn,
  setUpApp,
  takeOverClock,
  type,
} from '@test/support/phone';
import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

const app = setUpApp();

async function openTabOf(tab, fields = {}) {
  const { id } = app.api.insertListing(fields);
  await app.launch(`/listing/${id}`);
  await openTab(tab);
  return id;
}

test('the Contact tab names the poster', async () => {
  await openTabOf('Contact', { contactName: 'Gráinne' });

  expect(screen.getByText('Gráinne')).toBeOnTheScreen();
});

test('the Contact tab warns against paying', async () => {
  await openTabOf('Contact');

  expect(screen.getByText('Never pay anyone who claims to have a pet.')).toBeOnTheScreen();
});

test('Call opens the dialler with the number', async () => {
  await openTabOf('Contact', { contactPhone: '+353871234567' });

  await press('Call');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+353871234567');
});

test('SMS opens the composer with the number and the opening words', async () => {
  await openTabOf('Contact', { contactPhone: '+353871234567' });

  await press('SMS');

  const url = Platform.select({
    ios: 'sms:+353871234567&body=Hi%2C%20about%20your%20lost%20dog%20listing%20on%20the%20app%3A%20',
    android:
      'sms:+353871234567?body=Hi%2C%20about%20your%20lost%20dog%20listing%20on%20the%20app%3A%20',
  });
  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test('Call and SMS are hidden without a number', async () => {
  await openTabOf('Contact', { contactPhone: null });

  expect(screen.queryByRole('button', { name: /Call|SMS/ })).toBeNull();
});

test('Call and SMS are hidden without telephony', async () => {
  app.phone.dialler.hasTelephony.mockResolvedValue(false);
  takeOverClock();

  await openTabOf('Contact');
  await passTime(100);

  expect(screen.queryByRole('button', { name: /Call|SMS/ })).toBeNull();
});

test('a reunited listing offers no way to make contact', async () => {
  await openTabOf('Contact', { status: 'reunited' });

  expect(screen.queryByRole('button', { name: /Call|SMS|E-mail/ })).toBeNull();
});

test('offline, E-mail is disabled with the reason', async () => {
  await openTabOf('Contact');

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'E-mail' })).toBeDisabled();
  expect(screen.getAllByText('Needs a connection')).not.toEqual([]);
});

test('Share passes on the summary and the web link', async () => {
  const id = await openTabOf('Share', { town: 'Mallow' });

  await press('Share this listing');

  expect(app.phone.share).toHaveBeenCalledWith(
    `Lost dog in Mallow, Cork – Bran, Beagle, Brown\nhttps://lorg.test/l/${id}`,
  );
});

describe('the e-mail form', () => {
  let call;
  const sentIds = () => app.api.requestsTo(call).map(({ body }) => body.id);

  beforeEach(async () => {
    call = `POST /listings/${await openTabOf('Contact')}/contact`;
    await press('E-mail');
    await type('Your name', 'Seán');
    await type('Your e-mail', ' Sean@Example.ie');
    await type('Message', 'I saw him on the quay');
  });

  async function sendAndGet(answer) {
    app.api.answer(call, answer);
    await press('Send');
    await expectToast('Retry');
    app.api.restore(call);
  }

  test('sends the message, and says so', async () => {
    await press('Send');

    await expectToast('Message sent');
    expect(app.api.store.messages).toMatchObject([
      { senderEmail: 'sean@example.ie', body: 'I saw him on the quay' },
    ]);
  });

  test('counts the characters', () => {
    expect(screen.getByText('21/2000')).toBeOnTheScreen();
  });

  test('shows a problem beside its field', async () => {
    await type('Your name', '');
    await type('Message', 'Hello');

    await press('Send');

    expect(await screen.findByText('The message needs at least 10 characters')).toBeOnTheScreen();
  });

  test('keeps the text after a failed send', async () => {
    await sendAndGet(failWith(500));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('I saw him on the quay');
  });

  test('keeps the text after a look back at the listing', async () => {
    await press('Back');

    await press('E-mail');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('I saw him on the quay');
  });

  test('never resends by itself, even on reconnecting', async () => {
    await sendAndGet(loseReply);
    takeOverClock();
    app.phone.http.request.mockClear();

    await app.setOnline(false);
    await app.setOnline(true);
    await passTime(5000);

    expect(app.phone.http.request).not.toHaveBeenCalledWith(
      expect.objectContaining({ method: 'POST' }),
    );
  });

  test('Retry after a lost reply makes one message', async () => {
    await sendAndGet(loseReply);

    await pressRetryIn('toast');
    await expectToast('Message sent');

    expect(app.api.store.messages).toHaveLength(1);
  });

  test('a changed message gets a new id', async () => {
    await sendAndGet(loseReply);

    await type('Message', 'I saw him on the bridge');
    await press('Send');
    await expectToast('Message sent');

    expect(new Set(sentIds()).size).toBe(2);
  });
});
