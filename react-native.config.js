module.exports = {
  dependencies: {
    // Only iOS calls this library, and its Android manifest adds network permissions.
    "react-native-blob-util": { platforms: { android: null } },
  },
};
