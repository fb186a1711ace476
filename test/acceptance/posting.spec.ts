import { expect } from '@playwright/test';
import { readdir } from 'node:fs/promises';
import { plainJpeg, postWithPhoto } from '../support/images.ts';
import { signIn } from '../support/poster.ts';
import { CORK_CITY, daysAgo, kmNorthOf } from '../support/samples.ts';
import { test } from './fixtures.ts';

const MARY = 'mary@example.ie';

async function describeLostDog(user) {
  await user.press('New listing');
  await user.choose('Lost');
  await user.choose('Dog');
  await user.field('Pet’s name').fill('Sceolán');
  await user.field('Colour').fill('Grey');
  await user.field('Description').fill('Slipped her lead near the park.');
  await user.field('Contact name').fill('Mary');
}

test('2. Posting a listing', async ({ page, server, user }) => {
  await server.insertListing({ createdAt: daysAgo(1), ...kmNorthOf(CORK_CITY, 20) });
  await user.signIn(MARY);
  await describeLostDog(user);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), user.press('Library')]);
  await chooser.setFiles({
    name: 'dog.jpg',
    mimeType: 'image/jpeg',
    buffer: await plainJpeg(2000, 1500),
  });
  await user.press('Use my location');
  await expect(user.button('County: Cork')).toBeVisible();

  await user.press('Save');

  await expect(user.rows).toHaveAccessibleName(/^Lost, Sceolán, active/);
  await expect(user.rows.locator('img')).toHaveJSProperty('naturalWidth', 320);

  await user.openTab('Map');
  await user.pins('Red').click();
  await expect(page.getByTestId('card')).toContainText(/Sceolán.*100 m away/);

  await user.openTab('Search');
  await user.choose('Lost');
  await user.setFilter('Pet type', 'Dog');
  await user.setFilter('County', 'Cork');
  await expect(user.rows).toContainText(['Sceolán', 'Bran']);
});

test('9. Listing lifecycle', async ({ page, server, user }) => {
  await postWithPhoto(await signIn(server, MARY));
  await user.signIn(MARY);

  await user.press(/^Lost, Bran, active/);
  await user.press('Mark reunited');
  await user.press('Yes, reunited');

  await user.openTab('Map');
  await expect(page.getByText('No listings in this area')).toBeVisible();
  await user.openTab('Search');
  await expect(page.getByText('No listings match these filters.')).toBeVisible();

  await user.openTab('Post');
  await user.press(/^Lost, Bran, reunited/);
  await user.press('Delete');
  await user.press('Delete listing');

  await expect(page.getByText('You have no listings yet')).toBeVisible();
  expect(await readdir(server.photoFolder)).toEqual([]);
});

test('10. Location outside Ireland', async ({ page, server, user }) => {
  await user.signIn(MARY);
  await describeLostDog(user);
  await user.press('Place a pin on the map');
  const map = page.getByRole('dialog').locator('.preview-map');
  const { width, height } = await map.boundingBox();
  const anglesey = { x: width / 2 + 165, y: height / 2 + 8 };
  await map.click({ position: anglesey });
  await user.press('Use this spot');

  await user.press('Save');

  await expect(page.getByRole('alert')).toHaveText('Location must be in Ireland');
  expect(await server.sql('select from listings')).toEqual([]);
});

test('12. Ownership', async ({ server }) => {
  const posterA = await signIn(server, 'a@example.ie');
  const posterB = await signIn(server, 'b@example.ie');
  const { body: listing } = await posterA.postListing();

  const { status } = await posterB.patch(`/listings/${listing.id}`, { colour: 'Green' });

  expect(status).toBe(403);
});
