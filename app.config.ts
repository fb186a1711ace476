import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

/** This kind of mod runs only in Android's prebuild, so nothing else needs the key. */
function stopAndroidPrebuild(config: ExpoConfig): ExpoConfig {
  function stop(): never {
    throw new Error('Set GOOGLE_MAPS_API_KEY. Without it, the Android app crashes at the map.');
  }
  return withDangerousMod(config, ['android', stop]);
}

/** Phones block plain HTTP in a release, so such a build would install and then load nothing. */
function requireHttps(name: string): void {
  if (!process.env[name]?.startsWith('https://')) {
    throw new Error(`A release build needs ${name} to be an https:// address.`);
  }
}

export default function configure({ config }: ConfigContext): ExpoConfig {
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease) ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_STORE_URL'].forEach(requireHttps);

  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const plugins = [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]];
  const withMaps = { ...config, plugins } as ExpoConfig;
  return androidGoogleMapsApiKey ? withMaps : stopAndroidPrebuild(withMaps);
}
