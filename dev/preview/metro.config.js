const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { join } = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders.push(join(__dirname, '../../app'), join(__dirname, '../../src'));
config.resolver.assetExts.push('geojson');

module.exports = withNativeWind(config, {
  input: require.resolve('../../src/theme/global.css'),
  disableTypeScriptGeneration: true,
});
