import { HOLYHEAD } from '@test/support/samples.ts';
import { setUpServer } from '@test/support/setUpServer.ts';
import { expect, test } from 'vitest';

const server = setUpServer();

test.each([
  ['listings_lng_in_ireland', HOLYHEAD],
  ['listings_lat_in_ireland', { lat: 56 }],
  ['listings_description_length', { description: 'Short' }],
  ['listings_contact_name_length', { contactName: '' }],
  ['listings_phone_e164', { contactPhone: '087 123 4567' }],
])('the database itself enforces %s', async (constraint, fields) => {
  await expect(server.insertListing(fields)).rejects.toMatchObject({ cause: { constraint } });
});
