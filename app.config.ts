import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

/** This kind of mod runs only in Android's prebuild, so nothing else needs the key. */
function stopAndroidPrebuild(config: ExpoConfig): ExpoConfig {
  function stop(): never {
    throw new Error('Set GOOGLE_MAPS_API_KEY. Without it, the Android app crashes at the map.');
  }
  return withDangerousMod(config, ['android', stop]);
}

export default function addMapsKey({ config }: ConfigContext): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const plugins = [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]];
  const withMaps = { ...config, plugins } as ExpoConfig;
  return androidGoogleMapsApiKey ? withMaps : stopAndroidPrebuild(withMaps);
}
