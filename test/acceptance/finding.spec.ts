import { expect } from '@playwright/test';
import { postWithPhoto } from '../support/images.ts';
import { signIn } from '../support/poster.ts';
import { CORK_CITY, daysAgo, kmNorthOf, times } from '../support/samples.ts';
import { test } from './fixtures.ts';

test('1. Empty database', async ({ page, user }) => {
  await page.goto('/');

  const dot = await page.locator('.user-dot').boundingBox();
  expect([dot.x + dot.width / 2, dot.y + dot.height / 2]).toEqual([
    expect.closeTo(195, -1),
    expect.closeTo(422, -1),
  ]);
  await expect(page.getByText('No listings in this area')).toBeVisible();
  await expect(user.pins()).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('3. Map filter', async ({ page, server, user }) => {
  await server.insertListings([{ type: 'lost' }, { type: 'found', ...kmNorthOf(CORK_CITY, 0.6) }]);
  await page.goto('/');
  await expect(user.pins()).toHaveCount(2);

  await user.choose('Found');

  await expect(user.pins('Red')).toHaveCount(0);
  await expect(user.pins('Green')).toBeVisible();
});

test('4. Marker summary', async ({ page, server, user }) => {
  await postWithPhoto(await signIn(server), { petName: 'Bran' });
  await page.goto('/');
  await page.locator('.user-dot').waitFor();

  await user.pins('Red').click();
  await expect(page.getByTestId('card').locator('img')).toHaveJSProperty('naturalWidth', 320);

  await page.getByTestId('card').click();
  await expect(page.getByRole('tab', { name: 'Pet', selected: true })).toBeVisible();
});

test('5. Paging', async ({ page, server, user }) => {
  const names = times(25, (index) => `Pet ${index + 1}`);
  await server.insertListings(
    names.map((petName, index) => ({ petName, createdAt: daysAgo(index) })),
  );
  const pageSizes = [];
  page.on('response', async (response) => {
    if (response.url().includes('/listings/search')) {
      pageSizes.push((await response.json()).listings.length);
    }
  });
  await page.goto('/search');
  await user.rows.first().hover();
  await expect.poll(() => pageSizes).toEqual([10]);

  // The list reuses its rows, so each is noted by how far down the list it sits.
  const namesByOffset = {};
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    Object.assign(namesByOffset, await user.rows.evaluateAll(readNamesByOffset));
    expect(Object.values(namesByOffset)).toEqual(names);
  }).toPass({ intervals: [150] });

  expect(pageSizes).toEqual([10, 10, 5]);
  await expect(page.getByText('No more listings')).toBeVisible();
});

function readNamesByOffset(rows) {
  const { scrollTop } = document.querySelector('[data-testid=listings]');
  const offsetOf = (row) => Math.round(row.getBoundingClientRect().top + scrollTop);
  return Object.fromEntries(rows.map((row) => [offsetOf(row), row.ariaLabel.split(', ')[1]]));
}

test('6. Full-screen photo', async ({ page, server, user }) => {
  const { id } = await postWithPhoto(await signIn(server));
  await page.goto(`/listing/${id}`);
  const photo = page.getByAltText('Full-screen photo');

  await user.press('Expand photo');
  await expect(photo).toHaveJSProperty('naturalWidth', 800);
  await expect(photo).toHaveJSProperty('clientWidth', 390);

  await user.press('Close photo');
  await expect(photo).toBeHidden();
});

test('11. Offline', async ({ page, server, user }) => {
  await server.insertListing({ petName: 'Bran' });
  await page.goto('/search');
  await page.waitForFunction(() => localStorage.getItem('cache:seen')?.includes('Bran'));

  await page.evaluate(() => localStorage.setItem('scenario:connection', 'offline'));
  await page.reload();

  await expect(page.getByText('Offline – showing last loaded listings')).toBeVisible();
  await user.press(/^Lost, Bran/);
  await user.openTab('Contact');
  await expect(user.button('E-mail')).toBeDisabled();
  await user.press('Back');
  await user.openTab('More');
  await expect(user.button('Feedback')).toBeDisabled();
});
