const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

// A rem of 16 makes sizes agree with the browser.
module.exports = withNativeWind(getDefaultConfig(__dirname), {input: './global.css', inlineRem: 16});
