const { getDefaultConfig } = require('expo/metro-config');

// The app has no native tabs, for which expo-router would bundle the Material Symbols font and its index.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);
config.transformer.babelTransformerPath = require.resolve('./scripts/vendorTransformer');

module.exports = config;
