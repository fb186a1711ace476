const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('geojson');

module.exports = withNativeWind(config, {
  input: require.resolve('../../src/theme/global.css'),
  disableTypeScriptGeneration: true,
});
