const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const release = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

// SQLite's browser build names two of its own files without "./", so Metro cannot find them unaided.
const sqlite = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
config.resolver.assetExts.push('wasm');
config.resolver.extraNodeModules = {
  'sqlite3-worker1.mjs': path.join(sqlite, 'sqlite3-worker1.mjs'),
  'sqlite3-opfs-async-proxy.js': path.join(sqlite, 'sqlite3-opfs-async-proxy.js'),
};

module.exports = config;
