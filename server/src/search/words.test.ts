import { setUpServer } from '@test/support/setUpServer.ts';
import { expect, test } from 'vitest';

const server = setUpServer();

async function search(q) {
  return (await server.get('/listings/search', { q })).body.listings;
}

test.each([
  ['oisin', { petName: 'Oisín' }],
  ['OISÍN', { petName: 'Oisin' }],
  ['oisin', { petName: 'Oisi\u0301n' }],
  ['DUN LAOGHAIRE', { town: 'Dún Laoghaire' }],
  ['latka', { petName: 'Łatka' }],
  ['Łatka', { petName: 'Łatka' }],
  ['lab', { breed: 'Labrador' }],
  ['collies', { breed: 'Border Collie' }],
  ['puppy', { description: 'One of two puppies.' }],
  ['bally', { town: 'Ballymena' }],
  ['black & white', { colour: 'black/white' }],
  ['black and white', { colour: 'Black & white' }],
  ['jack-russell', { breed: 'Jack Russell' }],
  ['O’Connell', { description: "Seen on O'Connell Street." }],
  ['oconnell', { description: 'Seen on O’Connell Street.' }],
  ["Patrick's", { description: 'Seen on Patricks Hill.' }],
  ['Will', { petName: 'Will' }],
  ['down', { county: 'Down' }],
  ['Co. Mayo', { county: 'Mayo' }],
  ['County Londonderry', { county: 'Derry' }],
  ['found beagle', { type: 'found' }],
  ['rabbits', { petType: 'rabbit' }],
  ['gray', { colour: 'Grey' }],
  ['alsatian', { breed: 'German Shepherd' }],
  ['german shepherds', { breed: 'Alsatian' }],
  ['collar', { description: 'Wears a red🐾collar.' }],
  ['  bran 🐶!! ', { petName: 'Bran' }],
])('%j finds %j', async (typed, fields) => {
  await server.insertListing({ petName: 'Other' });
  const { id } = await server.insertListing(fields);

  expect(await search(typed)).toMatchObject([{ id }]);
});

test('every word must match', async () => {
  await server.insertListing({ colour: 'Black', breed: 'Poodle' });

  expect(await search('black collie')).toEqual([]);
});

test('words may match in different fields', async () => {
  await server.insertListing({ colour: 'Black', breed: 'Poodle', town: 'Mallow' });

  expect(await search('mallow poodle black')).toHaveLength(1);
});

test('half of a phrase does not bring its synonym', async () => {
  await server.insertListing({ breed: 'Alsatian' });

  expect(await search('german')).toEqual([]);
});

test('a synonym is a whole word, so gray does not find a brown greyhound', async () => {
  await server.insertListing({ breed: 'Greyhound', colour: 'Brown' });

  expect(await search('gray')).toEqual([]);
});

test.each([
  '!bran',
  '-bran',
  'bran:*',
  "bran')--",
  '"bran"',
  '(bran',
  'bran\\',
  '%bran_',
  'bran\u0000',
])('the operators in %j are only text', async (typed) => {
  await server.insertListing({ petName: 'Bran' });

  expect(await search(typed)).toHaveLength(1);
});

test('a bar does not mean "or"', async () => {
  await server.insertListing({ petName: 'Bran' });

  expect(await search('bran | zebra')).toEqual([]);
});

test.each(['🐶', '&', '...', 'and'])('%j has no words, so it filters nothing', async (typed) => {
  await server.insertListing();

  expect(await search(typed)).toHaveLength(1);
});

test('a change made in SQL is found', async () => {
  await server.insertListing();
  await server.sql(`update listings set breed = 'Whippet'`);

  expect(await search('whippet')).toHaveLength(1);
});
