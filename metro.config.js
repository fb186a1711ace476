const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Otherwise expo-router puts a 1 MB icon font, which nothing here draws, in the Android app.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = 'true';

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  disableTypeScriptGeneration: true,
});
