const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@expo",
  "expo",
  "@shopify/flash-list",
  "standard-navigation",
  "@noble/hashes",
  "@formatjs",
  "react-error-boundary",
];

const transformIgnorePatterns = [
  `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
];

module.exports = {
  passWithNoTests: false,
  testTimeout: 180_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      transformIgnorePatterns,
    },
    {
      displayName: "screens",
      preset: "jest-expo",
      resolver: "react-native-reanimated/jest/resolver",
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/test/support/setupScreenTests.ts"],
      testMatch: ["<rootDir>/test/**/*.test.tsx"],
      transformIgnorePatterns,
    },
  ],
};
