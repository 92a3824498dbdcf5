const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

// Metro's cache is shared by every checkout on a machine, yet its entries hold absolute paths.
const config = mergeConfig(getDefaultConfig(__dirname), {cacheVersion: __dirname});

// A rem of 16 makes sizes agree with the browser.
module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
