const path = require('node:path');

// A module runs when it is first used, not at the start. The bundle tests hold this safe on both phones.
const preset = (lazyImports) => [['babel-preset-expo', { lazyImports }]];

module.exports = {
  presets: preset(() => true),
  overrides: [
    // These two rely on the order of their imports.
    { test: (file = '') => /react-native-(worklets|reanimated)/.test(file), presets: preset(false) },
    // A test's imports must not wait until it has reset the modules.
    { test: (file = '') => file.startsWith(path.join(__dirname, 'tests')), presets: preset(false) },
  ],
};
