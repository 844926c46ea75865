// On the web a module runs when first used, not at the start. Phones keep Expo's order, as tests can't run there.
const preset = (lazyImports) => [['babel-preset-expo', { web: { lazyImports } }]];

module.exports = {
  presets: preset(() => true),
  // These two rely on the order of their imports.
  overrides: [
    { test: (file = '') => /react-native-(worklets|reanimated)/.test(file), presets: preset(false) },
  ],
};
