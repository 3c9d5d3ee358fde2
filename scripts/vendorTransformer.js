// Metro bundles whole packages. This transformer tree-shakes each module of vendor/ with esbuild first, so that the app
// holds only the exports that the module lists.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const expoTransformer = require('@expo/metro-config/babel-transformer');
const { buildSync } = require('esbuild');

const VENDOR_DIRECTORY = path.resolve(__dirname, '../vendor');
/** Firestore must share these with Auth and Functions, which find each other through them. */
const SHARED_PACKAGES = ['@firebase/app', '@firebase/component', '@firebase/logger', '@firebase/util'];

function bundleVendorModule(filePath) {
  const { outputFiles } = buildSync({
    entryPoints: [filePath],
    bundle: true,
    format: 'esm',
    platform: 'neutral',
    conditions: ['react-native'],
    mainFields: ['module', 'main'],
    external: SHARED_PACKAGES,
    write: false,
  });
  return outputFiles[0].text;
}

function transformModule(input) {
  const filePath = path.resolve(input.options.projectRoot, input.filename);
  const src = path.dirname(filePath) === VENDOR_DIRECTORY ? bundleVendorModule(filePath) : input.src;
  return expoTransformer.transform({ ...input, src });
}

/** Includes the lockfile, because Metro cannot see that a vendor module's output depends on package versions. */
function getCacheKey(options) {
  const lockfile = readFileSync(path.resolve(__dirname, '../package-lock.json'));
  return createHash('sha256').update(expoTransformer.getCacheKey(options)).update(lockfile).digest('hex');
}

module.exports = { transform: transformModule, getCacheKey };
