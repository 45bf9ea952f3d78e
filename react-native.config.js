module.exports = {
  dependencies: {
    '@react-native-firebase/crashlytics': {
      // The library's build phase fails without GoogleService-Info.plist. The Xcode project's
      // "Configure Crashlytics" phase does the same work for release builds only.
      platforms: {ios: {scriptPhases: []}},
    },
  },
};
