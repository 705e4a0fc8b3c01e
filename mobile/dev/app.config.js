const { name, slug, scheme, version, platforms, userInterfaceStyle } = require('../app.config');

// This project only serves JavaScript. The native app is built from the parent directory, so its
// icons, permissions and plugins are not repeated here.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
};
