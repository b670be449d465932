const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

exports.sharedMetroConfig = (projectRoot, cssEntryFile) => {
  // A web build has the app config written into one of its modules, and Metro would go on
  // serving that module from its cache after a setting such as the API's address had changed.
  const cacheVersion = JSON.stringify(getConfig(projectRoot, { isPublicConfig: true }).exp);
  return withUniwindConfig({ ...getDefaultConfig(projectRoot), cacheVersion }, { cssEntryFile });
};
