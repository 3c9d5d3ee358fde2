const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const NODE_PACKAGE_PATTERN = /(^|node_modules\/)(firebase|@firebase\/|@google-cloud\/|google-|gaxios|jwks-rsa|jose)/;

/** Uses the bottom sheet's source, as Metro does. In its CommonJS build, worklets capture whole modules. */
function preferReactNativeEntry(manifest) {
  return manifest.name === '@gorhom/bottom-sheet' ? { ...manifest, main: manifest['react-native'] } : manifest;
}

/** Resolves the Node builds of the Firebase SDKs, and React Native's builds of everything else. */
module.exports = function resolveModule(request, options) {
  const { defaultResolver, basedir } = options;
  if (NODE_PACKAGE_PATTERN.test(request) || NODE_PACKAGE_PATTERN.test(basedir)) {
    return defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] });
  }
  return resolveWorklets(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
    defaultResolver: (path, overrides) => resolveReactNative(path, { ...overrides, defaultResolver }),
  });
};
