const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');

const FIREBASE_PACKAGES = /^(@firebase\/|firebase(-admin)?(\/|$)|@grpc\/)/;

/** Resolves Firebase to its Node builds, so that screens under test reach the real emulators. */
module.exports = function resolveModule(request, options) {
  const conditions = FIREBASE_PACKAGES.test(request) ? ['node', 'require'] : options.conditions;
  return resolveReactNativeModule(request, { ...options, conditions });
};
