const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** Sets the size limit of AsyncStorage's database on Android. */
module.exports = function withAsyncStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: [
      ...modConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(megabytes) },
    ],
  }));
};
