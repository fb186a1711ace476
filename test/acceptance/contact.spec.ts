import { expect } from '@playwright/test';
import { signIn } from '../support/poster.ts';
import { test } from './fixtures.ts';

test('7. Call and SMS', async ({ page, server, user }) => {
  const { id } = await server.insertListing({ contactPhone: '+353871234567' });
  const opened = [];
  page.on('dialog', (dialog) => {
    opened.push(dialog.message());
    return dialog.dismiss();
  });
  await page.goto(`/listing/${id}`);
  await user.openTab('Contact');

  await user.press('Call');
  await user.press('SMS');

  expect(opened).toEqual([
    'Dialler: +353871234567',
    'SMS to +353871234567: Hi, about your lost dog listing on the app: ',
  ]);
});

test('8. Relayed e-mail', async ({ page, server, user }) => {
  const posterEmail = 'mary@example.ie';
  const { body: listing } = await (await signIn(server, posterEmail)).postListing();
  const replies = [];
  page.on('response', (response) => {
    if (response.headers()['content-type']?.includes('json')) replies.push(response.text());
  });
  await page.goto(`/listing/${listing.id}`);
  await user.openTab('Contact');
  await user.press('E-mail');
  await user.field('Your name').fill('Seán');
  await user.field('Your e-mail').fill('sean@example.ie');
  await user.field('Message').fill('He is in our garden.');

  await user.press('Send');

  await expect(page.getByRole('alert')).toHaveText('Message sent');
  await expect
    .poll(() => server.inbox.mailsTo(posterEmail).at(-1))
    .toMatchObject({
      replyTo: { value: [{ address: 'sean@example.ie' }] },
      text: expect.stringContaining('He is in our garden.'),
    });
  const everythingReceived = (await Promise.all(replies)).join();
  expect(everythingReceived).toContain(listing.id);
  expect(everythingReceived).not.toContain(posterEmail);
});
