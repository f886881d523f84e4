const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // The virtual environment has tens of thousands of files, and none is part of the app.
    blockList: [
      defaultConfig.resolver.blockList,
      /[/\\]server[/\\]\.(venv|data)[/\\]/,
    ].flat(),
  },
});
