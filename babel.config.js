// A module runs when it is first used, not at the start. The bundle tests hold this safe on both phones.
const preset = (lazyImports) => [['babel-preset-expo', { lazyImports }]];

module.exports = {
  presets: preset(() => true),
  // These two rely on the order of their imports.
  overrides: [
    { test: (file = '') => /react-native-(worklets|reanimated)/.test(file), presets: preset(false) },
  ],
};
