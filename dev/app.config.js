const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  version: expo.version,
  platforms: ['ios', 'android', 'web'],
  android: { package: expo.android.package },
  web: { output: 'single' },
  extra: { serverPort: process.env.PORT },
};
