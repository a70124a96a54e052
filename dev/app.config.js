const { version } = require('../package.json');

module.exports = {
  name: 'Hearthfile',
  slug: 'hearthfile',
  scheme: 'hearthfile',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../assets/icon.png', lang: 'en-GB' },
  plugins: [['expo-router', { sitemap: false }]],
};
