const { name, slug, version, orientation, userInterfaceStyle } = require('../app.config');

// The rest of the root's config only shapes a store build.
module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
