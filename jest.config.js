// Set before the workers start, so that calendar days and clock changes are the learner's.
process.env.TZ = "Asia/Jerusalem";

const PURE_TESTS = ["<rootDir>/lib/core/", "<rootDir>/scripts/"];

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist", "<rootDir>/.cache"],
};

/** @type {import("jest").Config} */
module.exports = {
  globalSetup: "<rootDir>/scripts/build-for-jest.js",
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: "core",
      testEnvironment: "node",
      testMatch: PURE_TESTS.map((folder) => `${folder}**/*.test.ts`),
      transform: {
        "\\.ts$": [
          "babel-jest",
          {
            configFile: false,
            presets: ["@babel/preset-typescript"],
            plugins: ["@babel/plugin-transform-modules-commonjs"],
          },
        ],
      },
    },
    {
      ...shared,
      displayName: "app",
      preset: "jest-expo",
      testMatch: ["<rootDir>/**/*.test.{ts,tsx}"],
      testPathIgnorePatterns: ["/node_modules/", ...PURE_TESTS],
      setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    },
  ],
};
