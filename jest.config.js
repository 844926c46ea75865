const babel = ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } }];

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [[scripts, [transformer, options]]] = Object.entries(preset.transform).filter(([, value]) =>
    Array.isArray(value),
  );
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/tests/phone/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/phone/support/setup.js'],
    // Metro turns import() into a require, and Jest needs the same done for it.
    transform: {
      '\\.wav$': '<rootDir>/tests/phone/support/soundName.js',
      [scripts]: [transformer, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation))',
    ],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'rules',
      testMatch: ['<rootDir>/tests/rules/*.test.js'],
      testEnvironment: '<rootDir>/tests/rules/support/environment.js',
      setupFilesAfterEnv: ['<rootDir>/tests/rules/support/setup.js'],
      transform: { '\\.js$': babel },
    },
    phone('ios'),
    phone('android'),
    { displayName: 'bundles', testMatch: ['<rootDir>/tests/bundles/*.test.js'], transform: {} },
  ],
};
