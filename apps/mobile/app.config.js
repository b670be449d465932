const { sharedAppConfig } = require('./config/app');

module.exports = ({ config }) => ({
  ...config,
  ...sharedAppConfig('./assets'),
  experiments: { typedRoutes: true },
});
