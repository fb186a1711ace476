import {
  daysAgo,
  failWith,
  holdReplies,
  press,
  pressRetryIn,
  rowTitles,
  scrollPastRows,
  setUpApp,
  times,
} from '@test/support/phone';
import { act, screen, waitFor } from '@testing-library/react-native';

const app = setUpApp();
const SEARCH = 'GET /listings/search';

async function openSearchOf(count) {
  app.api.insertListings(
    times(count, (index) => ({ petName: `Pet ${index + 1}`, createdAt: daysAgo(index + 1) })),
  );
  await app.launch('/search');
  await screen.findAllByTestId('listing');
}

/** The list shows four and a half rows. */
async function bringIntoView(rowNumber) {
  await scrollPastRows(rowNumber - 5);
}

async function scrollThroughPages(count) {
  for (let page = 1; page < count; page += 1) {
    await bringIntoView(page * 10);
    await waitFor(() => expect(rowTitles()).toContain(`Pet ${page * 10 + 1}`));
  }
  await bringIntoView(count * 10);
}

test.each([
  [6, 1],
  [7, 2],
])('with row %d of 10 in view, %d pages have been asked for', async (rowNumber, pages) => {
  await openSearchOf(25);

  await bringIntoView(rowNumber);

  expect(app.phone.http.request).toHaveBeenCalledTimes(pages);
});

test('a spinner shows in the footer while a page loads', async () => {
  await openSearchOf(25);
  holdReplies(app.api, SEARCH);

  await bringIntoView(10);

  expect(await screen.findByLabelText('Loading more listings')).toBeOnTheScreen();
});

test('the end says "No more listings"', async () => {
  await openSearchOf(15);

  await bringIntoView(10);

  expect(await screen.findByText('No more listings')).toBeOnTheScreen();
});

describe('when a page fails', () => {
  beforeEach(async () => {
    await openSearchOf(15);
    app.api.answer(SEARCH, failWith(503));
    await bringIntoView(10);
    await screen.findByText('Could not load more listings');
  });

  test('the rows stay', () => {
    expect(rowTitles()).toContain('Pet 10');
  });

  test.each(['footer', 'toast'])('Retry in the %s loads it', async (place) => {
    app.api.restore(SEARCH);

    await pressRetryIn(place);

    await waitFor(() => expect(rowTitles()).toContain('Pet 11'));
  });
});

test('pulling down brings in a new listing', async () => {
  await openSearchOf(3);
  app.api.insertListing({ petName: 'Newest' });

  await act(() => screen.getByTestId('listings').props.refreshControl.props.onRefresh());

  await waitFor(() => expect(rowTitles()).toContain('Newest'));
});

test('Back from Details keeps the scroll position', async () => {
  await openSearchOf(20);
  await scrollThroughPages(2);
  const rowsBefore = rowTitles();

  await press(/Pet 20/);
  await press('Back');

  expect(rowTitles()).toEqual(rowsBefore);
});

test('after 500 results, only a few rows are mounted', async () => {
  await openSearchOf(500);

  await scrollThroughPages(50);

  expect(rowTitles()).toContain('Pet 500');
  expect(rowTitles().length).toBeLessThan(25);
});
