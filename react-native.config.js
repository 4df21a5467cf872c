module.exports = {
  dependencies: {
    // ML Kit reports usage to Google and has no opt-out on iOS, which uses Vision instead.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
    // Replaced by modules/watch-session. Its native code does not build.
    'react-native-watch-connectivity': { platforms: { ios: null, android: null } },
  },
};
