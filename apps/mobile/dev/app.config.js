const { sharedAppConfig } = require('../config/app');

const shared = sharedAppConfig('../assets');

// The release config, plus what the on-device alert channel needs.
module.exports = {
  ...shared,
  android: {
    ...shared.android,
    permissions: [...shared.android.permissions, 'android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    ...shared.plugins,
    ['expo-notifications', { icon: '../assets/notification-icon.png' }],
    'expo-background-task',
  ],
};
