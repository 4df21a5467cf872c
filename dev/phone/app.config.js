const { expo } = require('../../app.json');

// A development build connects to a server that has the slug and scheme it was built with.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  platforms: expo.platforms,
};
