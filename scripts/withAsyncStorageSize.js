const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

/** Raises Android's 6 MB AsyncStorage limit, which a mirror of about 2,500 listings would exceed. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [...gradleConfig.modResults.filter((item) => item.key !== PROPERTY.key), PROPERTY];
    return gradleConfig;
  });
};
