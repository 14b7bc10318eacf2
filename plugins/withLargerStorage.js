const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's default is 6 MB, and an import holds the old and the new data at once. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((item) => item.key !== KEY),
      { type: 'property', key: KEY, value: '200' },
    ];
    return mod;
  });
