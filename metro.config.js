const { getDefaultConfig } = require('expo/metro-config');

// The app has no native tabs, for which expo-router would bundle the Material Symbols font and its index.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

module.exports = getDefaultConfig(__dirname);
