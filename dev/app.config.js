const { expo } = require("../app.json");

// The same name, slug and scheme as the app, so that its development build opens this entry point.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  android: { package: expo.android.package },
  ios: expo.ios,
  experiments: expo.experiments,
  platforms: [...expo.platforms, "web"],
};
