const SCRIPTS = '\\.[jt]sx?$';
/** Packages that ship source or ES modules, by the start of their names. */
const UNBUILT = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'uniwind',
  'phosphor-react-native',
  'sonner-native',
  '@shopify/flash-list',
  '@gorhom',
];

function project(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
    transform: {
      [SCRIPTS]: [transformer, { ...options, presets: ['expo/internal/babel-preset'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNBUILT.join('|')})`,
      '/@react-native/babel-preset/',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-modules.tsx'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
