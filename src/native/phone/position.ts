import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Fix, PositionSource } from '../device';

const ACCURACIES = { balanced: Location.Accuracy.Balanced, high: Location.Accuracy.High };

/** On iOS, a watch that is removed before it has begun to stream runs on for ever. */
const WATCH_START_MS = 250;
const FRESH_FOR_MS = 30_000;

function toFix({ coords }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy };
}

/** Checks first, because on Android even a request that shows no dialog can pause the app. */
async function hasPermission(mayAsk: boolean): Promise<boolean> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (granted || !mayAsk) return granted;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

/** An iOS watch can open with a location of any age. */
function isLeftOver({ timestamp }: Location.LocationObject): boolean {
  return Platform.OS === 'ios' && Date.now() - timestamp > FRESH_FOR_MS;
}

export const position: PositionSource = {
  async access({ mayAsk }) {
    const granted = await hasPermission(mayAsk);
    const { locationServicesEnabled, networkAvailable } = await Location.getProviderStatusAsync();

    // The switch comes first, because iOS also reports it as a denied permission.
    if (!locationServicesEnabled) return 'switchedOff';
    if (!granted) return 'denied';
    return networkAvailable === false ? 'gpsOnly' : 'ready';
  },

  async lastFix(maxAge) {
    const location = await Location.getLastKnownPositionAsync({ maxAge });
    return location && toFix(location);
  },

  async watch(accuracy, onFix) {
    // Android's dialog asks for network location, and declining it would stop GPS as well.
    const options = { accuracy: ACCURACIES[accuracy], mayShowUserSettingsDialog: false };
    const subscription = await Location.watchPositionAsync(options, (location) => {
      if (!isLeftOver(location)) onFix(toFix(location));
    });
    if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, WATCH_START_MS));
    return () => subscription.remove();
  },
};
