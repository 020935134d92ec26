const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// These packages ship ES modules only, so Jest has to transform them.
const ES_MODULE_PACKAGES = "@noble|immer|@reduxjs|react-redux|@shopify/flash-list|@gorhom|uuid";

// Screens are tested as they ship: memoized by React Compiler.
const UI_BABEL_CALLER = { name: "metro", bundler: "jest", platform: "android", supportsReactCompiler: true };

const nodeProject = {
  testEnvironment: "node",
  transform: { "\\.js$": ["babel-jest", { caller: { name: "metro", platform: "android" } }] },
  transformIgnorePatterns: ["/node_modules/(?!@noble/)"],
  modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/build/"],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: "unit",
      testMatch: ["<rootDir>/test/{api,auth,database,dev,domain,exports,i18n,store,sync,utils}/**/*.test.js"],
    },
    {
      displayName: "ui",
      preset: "jest-expo/android",
      transform: { "\\.[jt]sx?$": ["babel-jest", { caller: UI_BABEL_CALLER }] },
      resolver: "react-native-worklets/jest/resolver",
      testMatch: ["<rootDir>/test/{components,hooks,screens,services}/**/*.test.js"],
      setupFilesAfterEnv: ["<rootDir>/test/support/setUpUi.js"],
      modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
      transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES}|`),
      ),
    },
    {
      ...nodeProject,
      displayName: "integration",
      testMatch: ["<rootDir>/test/integration/**/*.test.js"],
    },
  ],
};
