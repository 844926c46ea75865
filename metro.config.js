const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// On the web, Babel handles imports, so that it can make them lazy: see babel.config.js.
config.transformer.getTransformOptions = async (entries, options) =>
  options.platform === 'web'
    ? { transform: { experimentalImportSupport: false, inlineRequires: false } }
    : getTransformOptions(entries, options);

module.exports = config;
