const { name, slug, scheme, version, orientation, userInterfaceStyle, platforms } =
  require('../app.json').expo;

// Native projects are generated from the root configuration. This one only serves JavaScript.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
};
