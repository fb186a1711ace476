import { expectRows, expectToast, failWith, pressRetryIn, setUpApp } from '@test/support/phone';
import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { AccessibilityInfo } from 'react-native';

const app = setUpApp();
const SEARCH = 'GET /listings/search';

async function searchAndGet(answer) {
  app.api.answer(SEARCH, answer);
  await app.launch('/search');
  return screen.findByTestId('toast');
}

test('a call times out after 15 s', async () => {
  await app.launch('/search');

  await waitFor(() =>
    expect(app.phone.http.request).toHaveBeenCalledWith(
      expect.objectContaining({ timeout: 15_000 }),
    ),
  );
});

test('a timeout shows a toast with Retry', async () => {
  app.phone.http.request.mockRejectedValue(new AxiosError('timeout', 'ECONNABORTED'));

  await app.launch('/search');

  await expectToast('That took too longRetry');
});

test('Retry after a 5xx runs the call again', async () => {
  app.api.insertListing({ petName: 'Bran' });
  await searchAndGet(failWith(500));
  app.api.restore(SEARCH);

  await pressRetryIn('toast');

  await expectRows(['Bran']);
});

test("a proxy's own error page gets plain words", async () => {
  await searchAndGet((_request, response) => response.status(502).send('<h1>Bad Gateway</h1>'));

  await expectToast('Something went wrong on our side');
});

test('a 429 shows the wait', async () => {
  await searchAndGet(failWith(429, { 'retry-after': 540 }));

  await expectToast('Try again in 9 minutes');
});

test('a 403 shows a toast without Retry', async () => {
  expect(await searchAndGet(failWith(403))).toHaveTextContent('Failed with 403');
});

test('a toast is announced to screen readers', async () => {
  await searchAndGet(failWith(409));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Failed with 409');
});
