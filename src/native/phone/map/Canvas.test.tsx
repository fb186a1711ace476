import {
  coordinateOf,
  makeMapReady,
  mapMoves,
  nativeMap,
  panTo,
  sendMapEvent,
} from '@test/support/phone/nativeMap';
import { CORK_CITY, DUBLIN_CITY } from '@test/support/samples';
import { render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Platform, useColorScheme } from 'react-native';
import { Canvas } from './Canvas';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 34 }) }));

const CORK_CAMERA = { centre: CORK_CITY, zoom: 14 };
const onPress = jest.fn();

const canvas = (camera = CORK_CAMERA) => (
  <Canvas camera={camera} bottomInset={80} showsUser onPress={onPress} />
);
const pressMap = (action) => sendMapEvent('press', { action, coordinate: coordinateOf(CORK_CITY) });

beforeEach(() => {
  jest.useFakeTimers();
  onPress.mockClear();
  useIsFocused.mockReturnValue(true);
  useColorScheme.mockReturnValue('light');
  render(canvas());
});

test('a move asked for too early is made once the map is ready', async () => {
  screen.rerender(canvas({ centre: DUBLIN_CITY, zoom: 14 }));

  await makeMapReady();

  expect(mapMoves()).toMatchObject([coordinateOf(DUBLIN_CITY)]);
});

test('no move is made before layout', async () => {
  await sendMapEvent('mapReady');

  expect(mapMoves()).toEqual([]);
});

test("Android's repeated ready event does not centre again", async () => {
  await makeMapReady();

  await sendMapEvent('mapReady');

  expect(mapMoves()).toHaveLength(1);
});

test('a map that is left before it is ready is unmounted', () => {
  useIsFocused.mockReturnValue(false);

  screen.rerender(canvas());

  expect(screen.getByTestId('map')).toBeEmptyElement();
});

describe('on a change to dark mode', () => {
  let lightMap;

  beforeEach(async () => {
    await makeMapReady();
    await panTo(DUBLIN_CITY);
    lightMap = nativeMap();
    useColorScheme.mockReturnValue('dark');
    screen.rerender(canvas());
    await makeMapReady();
  });

  test('a new, dark map is made', () => {
    expect(nativeMap() === lightMap).toBe(false);
    expect(nativeMap().props.userInterfaceStyle).toBe('dark');
  });

  test('the view stays where the user left it', () => {
    expect(mapMoves().at(-1)).toMatchObject(coordinateOf(DUBLIN_CITY));
  });
});

test('the padding leaves out the home bar on iOS, which adds it by itself', () => {
  expect(nativeMap().props.mapPadding.bottom).toBe(Platform.select({ ios: 46, android: 80 }));
});

test('a marker tap neither recentres nor brings up the toolbar', () => {
  expect(nativeMap().props).toMatchObject({ moveOnMarkerPress: false, toolbarEnabled: false });
});

test("a marker's press that bubbles up is not a press on the map", async () => {
  await pressMap('marker-press');

  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  [599, 0],
  [600, 1],
])("a map press %d ms after a marker's is reported %d times", async (milliseconds, count) => {
  await sendMapEvent('markerPress');
  jest.advanceTimersByTime(milliseconds);

  await pressMap('press');

  expect(onPress).toHaveBeenCalledTimes(count);
});
