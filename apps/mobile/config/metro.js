const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

exports.sharedMetroConfig = (projectRoot, cssEntryFile) => {
  // A web build has the app config written into one of its modules, and Metro would go on
  // serving that module from its cache after a setting such as the API's address had changed.
  const cacheVersion = JSON.stringify(getConfig(projectRoot, { isPublicConfig: true }).exp);
  const config = getDefaultConfig(projectRoot);
  // With inline requires a module runs when it is first used, so the web app starts sooner.
  // That reorders side effects, so phones keep Expo's default until it is tried on a device.
  config.transformer.getTransformOptions = async (_entries, { platform }) => ({
    transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
  });
  return withUniwindConfig({ ...config, cacheVersion }, { cssEntryFile });
};
