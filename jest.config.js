// Tests assert en-US dates. ICU reads the locale when a process starts, so this applies to Jest's workers only.
process.env.LC_ALL = "en_US.UTF-8";

const sharedConfig = {
  testEnvironment: "<rootDir>/test/support/TestEnvironment.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
};

/** Returns a transform that compiles the app's own source as Metro does for `platform`, with the React Compiler on. */
function createTransform(platform) {
  const caller = { name: "metro", bundler: "metro", platform, supportsReactCompiler: true };
  return { "^(?!.*node_modules).*\\.tsx?$": ["babel-jest", { caller }] };
}

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      // Metro follows this entry's "react-native" field. Jest would load a build whose worklets were not compiled.
      "^(react-native-gesture-handler)/(ReanimatedSwipeable)$": "$1/src/components/$2",
    },
    transform: createTransform(platform),
    transformIgnorePatterns: [
      "/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list))",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/setUpNativeModules.ts"],
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: ["<rootDir>/test/(lib|scripts|theme)/"],
  };
}

module.exports = {
  // A memory limit also makes Jest use a worker for a single test file, which the locale above requires.
  workerIdleMemoryLimit: "1500MB",
  // With a cold cache, the first test of a worker also compiles the modules that React Native loads lazily.
  testTimeout: 180_000,
  projects: [
    { ...sharedConfig, displayName: "lib", testMatch: ["<rootDir>/test/{lib,scripts,theme}/**/*.test.ts"] },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
