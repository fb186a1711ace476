const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Phones block plain HTTP in a release, so such a build would install and then load nothing. */
function requireHttps(name) {
  if (!process.env[name]?.startsWith('https://')) {
    throw new Error(`A release build needs ${name} to be an https:// address.`);
  }
}

const isRelease = process.env.NODE_ENV === 'production';
if (isRelease) ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_STORE_URL'].forEach(requireHttps);

// Otherwise expo-router puts a 1 MB icon font, which nothing here draws, in the Android app.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = 'true';

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  disableTypeScriptGeneration: true,
});
