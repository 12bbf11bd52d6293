const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Jest takes one resolver, and both libraries need theirs.
module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    defaultResolver: (path, resolverOptions) =>
      resolveWithPreset(path, { ...resolverOptions, defaultResolver: options.defaultResolver }),
  });
