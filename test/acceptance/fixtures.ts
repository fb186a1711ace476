import { test as base, expect } from '@playwright/test';
import { allowPreview } from '../../dev/allowPreview.ts';
import { startRealServer } from '../support/realServer.ts';

function userOf(page, server) {
  const control = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const field = (name) => control('textbox', name);
  const press = (name) => control('button', name).click();
  const choose = (name) => control('radio', name).click();

  return {
    press,
    choose,
    field,
    button: (name) => control('button', name),
    openTab: (name) => control('tab', name).click(),
    rows: page.getByRole('button', { name: /^(Lost|Found), / }),
    pins: (colour = 'Red|Green') => page.getByTitle(new RegExp(`^(${colour}) pin$`)),

    async setFilter(label, option) {
      await press(new RegExp(`^${label}:`));
      await choose(option);
    },

    async signIn(email) {
      await page.goto('/post');
      await field('Your e-mail').fill(email);
      await press('Send code');
      await expect(field('6-digit code')).toBeVisible();
      await field('6-digit code').fill(server.inbox.lastCodeFor(email));
      await press('Sign in');
    },
  };
}

/** Each check gets the real server, on an empty database, and a user of the preview. */
export const test = base.extend({
  baseURL: process.env.PREVIEW_URL,

  // Playwright reads which fixtures are needed from this pattern, even an empty one.
  // eslint-disable-next-line no-empty-pattern
  async server({}, provide) {
    const server = await startRealServer({ port: process.env.API_PORT, extend: allowPreview });
    await provide(server);
    await server.stop();
  },

  async user({ page, server }, provide) {
    await provide(userOf(page, server));
    await page.context().close();
  },
});
