const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the address, and Metro's cache key would not notice a new one.
  cacheVersion: `api-url:${process.env.TAP70_API_URL ?? ''}`,
  resolver: {
    // Large directories without app sources, which Metro would otherwise crawl and watch.
    blockList: [defaultConfig.resolver.blockList, /[\\/]\.(venv|artifacts|dev-data)[\\/]/].flat(),
  },
});
