import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Commands } from 'react-native-maps/src/specs/NativeComponentMapView';

const animateToRegion = jest.spyOn(Commands, 'animateToRegion').mockImplementation(() => {});
beforeEach(() => animateToRegion.mockClear());

/** The native view under react-native-maps' JavaScript. Tests play its side of each event. */
export function nativeMap() {
  return screen.getByTestId('map').findByType('RNMapsMapView');
}

export function sendMapEvent(name, nativeEvent = {}) {
  return act(async () => fireEvent(nativeMap(), name, { nativeEvent }));
}

export async function makeMapReady() {
  fireEvent(await screen.findByTestId('map'), 'layout');
  await sendMapEvent('mapReady');
}

/** Every region that the app has asked the native map to move to. */
export function mapMoves() {
  return animateToRegion.mock.calls.map(([, region]) => JSON.parse(region));
}

export function coordinateOf({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export async function panTo(point, degreesAcross = 0.05) {
  const region = {
    ...coordinateOf(point),
    latitudeDelta: Math.abs(degreesAcross),
    longitudeDelta: degreesAcross,
  };
  await sendMapEvent('panDrag');
  await sendMapEvent('regionChangeComplete', { region });
}

export function pinColours() {
  return screen
    .queryAllByTestId('pin')
    .map((pin) => pin.props.pinColor)
    .sort();
}

export function expectPins(colours) {
  return waitFor(() => expect(pinColours()).toEqual(colours));
}

export async function tapMarker(testId) {
  const marker = await screen.findByTestId(testId);
  await act(async () => fireEvent.press(marker, { nativeEvent: { action: 'marker-press' } }));
}

/** Launches on the map, with a fix from a minute ago at `point`. */
export async function openMapAt(app, { lat, lng }) {
  app.phone.position.lastFix.mockImplementation(async () => ({ lat, lng, accuracyMetres: 30 }));
  await app.launch('/');
  await makeMapReady();
}
