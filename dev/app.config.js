const { expo: appConfig } = require('../app.json');

// Native settings come from the installed development build, so they are omitted here.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  experiments: appConfig.experiments,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: appConfig.ios.bundleIdentifier },
  android: { package: appConfig.android.package },
  web: { output: 'single', bundler: 'metro', lang: 'en-GB', favicon: '../assets/icon.png' },
};
