// This root only serves scripts. Native projects are generated from the one above it.
const { icon, ios, android, locales, plugins, ...expo } = require('../app.json').expo;

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  plugins: ['expo-router'],
  web: { output: 'single', favicon: '../assets/favicon.png' },
};
