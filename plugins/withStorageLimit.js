const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const SIZE_LIMIT_MB = 200;

/**
 * Raises AsyncStorage's size limit on Android. A long decision log exceeds the default of 6 MB,
 * after which no offline edit can be stored.
 */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: [
      ...modConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(SIZE_LIMIT_MB) },
    ],
  }));
};
