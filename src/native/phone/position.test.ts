import { Accuracy } from 'expo-location';
import ExpoLocation from 'expo-location/build/ExpoLocation';
import { Platform } from 'react-native';
import { position } from './position';

jest.mock('expo-location/build/ExpoLocation', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getProviderStatusAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionImplAsync: jest.fn(),
  removeWatchAsync: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
}));

const LOCATION = { coords: { latitude: 51.9, longitude: -8.47, accuracy: 65 } };
const FIX = { lat: 51.9, lng: -8.47, accuracyMetres: 65 };
const SWITCHED_ON = { locationServicesEnabled: true };

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true }, SWITCHED_ON, 'ready'],
  [{ granted: true, android: { accuracy: 'coarse' } }, SWITCHED_ON, 'ready'],
  [{ granted: true }, { ...SWITCHED_ON, networkAvailable: false }, 'gpsOnly'],
  [{ granted: false }, SWITCHED_ON, 'denied'],
  [{ granted: true }, { locationServicesEnabled: false }, 'switchedOff'],
  [{ granted: false }, { locationServicesEnabled: false }, 'switchedOff'],
])('permission %j with providers %j is %s', async (permission, providers, access) => {
  ExpoLocation.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  ExpoLocation.getProviderStatusAsync.mockResolvedValue(providers);

  expect(await position.access({ mayAsk: true })).toBe(access);
});

test('a check shows no prompt', async () => {
  ExpoLocation.getProviderStatusAsync.mockResolvedValue(SWITCHED_ON);

  await position.access({ mayAsk: false });

  expect(ExpoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('the last fix is asked for with a greatest age', async () => {
  await position.lastFix(300_000);

  expect(ExpoLocation.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 300_000 });
});

test.each([
  ['balanced', Accuracy.Balanced],
  ['high', Accuracy.High],
])("a %s watch starts without Android's settings dialog", async (name, accuracy) => {
  const stop = await position.watch(name, () => {});
  stop();

  expect(ExpoLocation.watchPositionImplAsync).toHaveBeenCalledWith(expect.any(Number), {
    accuracy,
    mayShowUserSettingsDialog: false,
  });
});

async function fixesFrom(location) {
  const fixes = [];
  const stop = await position.watch('balanced', (fix) => fixes.push(fix));
  const [watchId] = ExpoLocation.watchPositionImplAsync.mock.lastCall;
  const [, emit] = ExpoLocation.addListener.mock.lastCall;
  emit({ watchId, location });
  stop();
  return fixes;
}

test('a watch reports each location as a fix', async () => {
  expect(await fixesFrom({ ...LOCATION, timestamp: Date.now() })).toEqual([FIX]);
});

if (Platform.OS === 'ios') {
  test('the old location that opens a watch is not a fix', async () => {
    expect(await fixesFrom({ ...LOCATION, timestamp: Date.now() - 600_000 })).toEqual([]);
  });
}

test('stopping removes the native watch', async () => {
  const stop = await position.watch('balanced', () => {});
  const [watchId] = ExpoLocation.watchPositionImplAsync.mock.lastCall;

  stop();

  expect(ExpoLocation.removeWatchAsync).toHaveBeenCalledWith(watchId);
});
