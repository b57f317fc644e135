const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.join(__dirname, '..');

/** Returns the Metro configuration that the release project and the dev project share. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [repositoryRoot];
  return withNativeWind(config, {
    input: path.join(repositoryRoot, 'theme/global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config.ts'),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
};
