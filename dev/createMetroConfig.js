const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

/** `projectRoot` holds only an entry point; the app and its packages are in the repository root. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const { getTransformOptions } = releaseConfig.transformer;
  return {
    ...config,
    transformer: { ...config.transformer, getTransformOptions },
    watchFolders: ['assets', 'dev', 'node_modules', 'src'].map((directoryName) =>
      path.resolve(__dirname, '..', directoryName),
    ),
  };
};
