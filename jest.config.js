const expoPreset = require("jest-expo/jest-preset");

process.env.TZ = "Asia/Kolkata";

const shared = { moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" } };

/** Screens on a phone preset, against the real server. */
function createPhoneProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/{acceptance,screens}/*.test.tsx"],
    testEnvironment: "<rootDir>/tests/support/phoneEnvironment.js",
    globalSetup: "<rootDir>/tests/support/globalSetup.ts",
    globalTeardown: "<rootDir>/tests/support/globalTeardown.ts",
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupPhone.ts"],
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", "(?!(@shopify/flash-list|"),
    ),
  };
}

module.exports = {
  // The first render of a run transforms the whole app.
  testTimeout: 180_000,
  maxWorkers: 2,
  projects: [
    {
      ...shared,
      displayName: "node",
      testMatch: ["<rootDir>/{bootstrap,domain,locales,services,theme,utils,tests/sync}/*.test.ts"],
    },
    createPhoneProject("android"),
    createPhoneProject("ios"),
  ],
};
