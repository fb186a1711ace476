import { screen } from '@testing-library/react-native';
import { CORK_CITY } from '../samples.ts';
import { coordinateOf, makeMapReady, sendMapEvent } from './nativeMap.ts';
import { choose, press, type } from './user.ts';

export async function openNewListing(app) {
  app.signIn();
  await app.launch('/post');
  await press('New listing');
}

export async function placePin(point) {
  await press(/Place a pin on the map|Move the pin/);
  await makeMapReady();
  await sendMapEvent('press', { coordinate: coordinateOf(point) });
  await press('Use this spot');
}

/** Fills in only what a listing must have. */
export async function fillInListing() {
  await choose('Lost');
  await choose('Dog');
  await type('Colour', 'Black');
  await type('Description', 'Slipped his lead near the park.');
  await type('Contact name', 'Mary');
  await placePin(CORK_CITY);
  await screen.findByDisplayValue('Cork');
}

export async function signInWithCode(app, email = 'mary@example.ie') {
  await type('Your e-mail', email);
  await press('Send code');
  await screen.findByLabelText('6-digit code');
  await type('6-digit code', app.api.inbox.lastCodeFor(email));
  await press('Sign in');
}
