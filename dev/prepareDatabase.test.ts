import { createSurroundings } from '@test/support/surroundings.ts';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { prepareDatabase } from './prepareDatabase.ts';

let place;

beforeEach(async () => {
  place = await createSurroundings();
});
afterEach(() => place.dispose());

const prepare = () => prepareDatabase(place.settings.DATABASE_URL, place.photoFolder);

test('a second run seeds nothing twice', async () => {
  await prepare();

  await prepare();

  expect(await place.sql('select from listings')).toHaveLength(367);
});

test('a database with other data is refused', async () => {
  await place.sql(`create table invoices as select 1 as number`);

  await expect(prepare()).rejects.toThrow('holds data but no test login');
});
