const { getDefaultConfig } = require('expo/metro-config');

// Start-up evaluates these anyway, so inlining would only add a `require` call to each of their many
// uses. For Redux Toolkit, it would also add the CommonJS build beside the ES module build.
const START_UP_MODULES = [
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-native',
  'expo',
  '@reduxjs/toolkit',
  'zod',
  'react-native-svg',
  '@/constants/theme',
  '@/domain/pattern',
  '@/domain/time/date-value',
  '@/domain/time/duration',
];

const config = getDefaultConfig(__dirname);
// A module is evaluated at its first use, not at start-up. The import option is Expo's default.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    nonInlinedRequires: START_UP_MODULES,
  },
});

module.exports = config;
