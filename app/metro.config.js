const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel writes this value into the code, so another value needs another cache.
  cacheVersion: `server:${process.env.EXPO_PUBLIC_SERVER_ADDRESS ?? ''}`,
});

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.ts'),
  // NativeWind's default of 14 would make every size smaller than designed.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
