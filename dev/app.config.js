const { expo } = require('../app.json');

// The dev entry runs in Expo Go and the browser, so it needs none of the native build settings.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
};
