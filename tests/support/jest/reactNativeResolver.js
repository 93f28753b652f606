const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Only the React Native build of Firebase Auth has getReactNativePersistence.
module.exports = (request, options) =>
  resolveWithReanimated(
    request,
    request === '@firebase/auth'
      ? { ...options, conditions: ['react-native', 'require', 'default'] }
      : options,
  );
