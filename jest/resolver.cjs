// Jest takes one resolver, and both React Native and Reanimated bring their own.
const reactNative = require('@react-native/jest-preset/jest/resolver');
const reanimated = require('react-native-reanimated/jest/resolver');

module.exports = (request, options) =>
  reanimated(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      reactNative(path, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
