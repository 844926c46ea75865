const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel handles imports, so that it can make them lazy: see babel.config.js. Metro does the same for `require`,
// but not on the web, where that crashes react-native-worklets.
config.transformer.getTransformOptions = async (entries, { platform }) => ({
  transform: { experimentalImportSupport: false, inlineRequires: platform !== 'web' },
});

module.exports = config;
