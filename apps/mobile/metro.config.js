const { sharedMetroConfig } = require('./config/metro');

module.exports = sharedMetroConfig(__dirname, './src/global.css');
