const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|@react-navigation))',
    '/node_modules/.*babel-(preset|plugin)',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
