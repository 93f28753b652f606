const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapedProjectRoot = __dirname.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Vite, the tests and native builds create temporary directories here.
    // On Linux, Metro's watcher throws when one is deleted before it is watched.
    blockList: new RegExp(
      `^${escapedProjectRoot}/(\\.cache|android|build|ios)(/|$)`,
    ),
  },
});
