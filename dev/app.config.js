const { version } = require('../package.json');

module.exports = {
  name: 'Umbraline',
  slug: 'umbraline',
  scheme: 'umbraline',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/icon.png' },
};
