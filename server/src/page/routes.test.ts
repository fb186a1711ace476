import { setUpServer } from '@test/support/setUpServer.ts';
import { expect, test } from 'vitest';

const server = setUpServer();

async function pageOf(fields = {}) {
  const { id } = await server.insertListing(fields);
  return { id, html: (await server.get(`/l/${id}`)).text };
}

test('the page has the preview tags that chat apps read', async () => {
  const { html } = await pageOf({ photoKey: 'bran' });

  expect(html).toContain('<meta property="og:title" content="Lost dog in Cork, Cork">');
  expect(html).toContain(`<meta property="og:image" content="${server.url}/photos/bran.jpg">`);
});

test('"Open in Lorg" links to the listing in the app', async () => {
  const { id, html } = await pageOf();

  expect(html).toContain(`href="lorg://listing/${id}">Open in Lorg`);
});

test('the page shows no phone number', async () => {
  expect((await pageOf({ contactPhone: '+353871234567' })).html).not.toMatch(/123 ?4567/);
});

test('a reunited listing has its badge', async () => {
  expect((await pageOf({ status: 'reunited' })).html).toContain('>Reunited</span>');
});

test.each(['petName', 'town', 'description'])('markup in the %s stays text', async (field) => {
  const { html } = await pageOf({ [field]: '"><script>bark()</script>' });

  expect(html).not.toContain('<script');
});

test('a broken link gets a page that says so', async () => {
  expect(await server.get('/l/cut-off')).toMatchObject({
    status: 404,
    text: expect.stringContaining('no longer available'),
  });
});
