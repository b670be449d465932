const { sharedAppConfig } = require('./config/app');

module.exports = { ...sharedAppConfig('./assets'), experiments: { typedRoutes: true } };
