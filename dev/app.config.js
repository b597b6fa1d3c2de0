const { version } = require('../package.json');

module.exports = {
  name: 'Tideover',
  slug: 'tideover-dev',
  scheme: 'tideover',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../assets/icon.png',
  web: { output: 'single', favicon: '../assets/icon.png' },
};
