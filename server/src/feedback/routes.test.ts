import { feedbackFields } from '@test/support/samples.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { expect, test } from 'vitest';

const server = setUpServer();

test('feedback is saved for the operator', async () => {
  await server.post('/feedback', feedbackFields({ email: '' }));

  expect(await server.sql('select email, body, app_version from feedback')).toEqual([
    { email: null, body: 'The map is very handy.', app_version: '1.0.0' },
  ]);
});

test('feedback is mailed to the operator, with the sender as reply-to', async () => {
  await server.post('/feedback', feedbackFields({ email: 'sean@example.ie' }));

  await expect
    .poll(() => server.inbox.mailsTo(server.settings.FEEDBACK_TO))
    .toMatchObject([
      { replyTo: { text: 'sean@example.ie' }, text: expect.stringContaining('very handy') },
    ]);
});
