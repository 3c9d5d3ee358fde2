module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Babel's module transform, as in bare React Native, needs no getter per export and so yields less bytecode. The
      // app's own source must keep Expo's transform, which the React Compiler requires.
      test: (filePath) => filePath?.includes('node_modules'),
      presets: [['babel-preset-expo', { disableImportExportTransform: false }]],
    },
  ],
};
