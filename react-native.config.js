module.exports = {
  dependencies: {
    // ML Kit reports usage to Google and has no opt-out on iOS, which uses Vision instead.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};
