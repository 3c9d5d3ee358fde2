const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of a dev entry point, whose source lies outside its `projectDirectory`. */
module.exports = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.transformer.babelTransformerPath = require.resolve('../scripts/vendorTransformer');
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};
