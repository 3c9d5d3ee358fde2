// Jest keeps one configuration per transformer path, and the app's source needs another one than node_modules.
module.exports = { createTransformer: require('babel-jest').createTransformer };
