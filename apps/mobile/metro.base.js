const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Metro's configuration for an Expo project that shows this app. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('woff2');
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
