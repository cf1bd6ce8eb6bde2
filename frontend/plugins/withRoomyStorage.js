const { withGradleProperties } = require('expo/config-plugins');

const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

/** In Android's usual 6 MB, a large cached asset list would leave no room for the sighting queue. */
module.exports = function withRoomyStorage(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = [...config.modResults.filter(({ key }) => key !== SIZE.key), SIZE];
    return config;
  });
};
