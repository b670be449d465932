const { expo } = require('../app.json');

const DARK = '#101010';
const LIGHT = '#f6f5f4';

/** What both entries' app configs share. `assets` is the path to that folder from the project. */
exports.sharedAppConfig = (assets) => ({
  ...expo,
  icon: `${assets}/icon.png`,
  android: {
    ...expo.android,
    adaptiveIcon: {
      foregroundImage: `${assets}/adaptive-icon.png`,
      monochromeImage: `${assets}/adaptive-icon.png`,
      backgroundColor: DARK,
    },
  },
  web: { ...expo.web, favicon: `${assets}/favicon.png` },
  plugins: [
    ...expo.plugins,
    [
      'expo-splash-screen',
      {
        image: `${assets}/splash-light.png`,
        imageWidth: 160,
        backgroundColor: LIGHT,
        dark: { image: `${assets}/splash-dark.png`, backgroundColor: DARK },
      },
    ],
  ],
  extra: { apiUrl: process.env.EVENHAND_API_URL || undefined },
});
