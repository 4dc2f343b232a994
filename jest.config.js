const ESM_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@gorhom",
  "@shopify",
  "react-error-boundary",
  "standard-navigation",
  "uuid",
  "victory",
];

const createProject = (displayName, platform) => ({
  displayName,
  roots: ["<rootDir>/client", "<rootDir>/test"],
  testEnvironment: "<rootDir>/test/support/environment.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/client/$1" },
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "jest", platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join("|")})`],
});

const createPhoneProject = (platform) => ({
  ...createProject(platform, platform),
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/{device,screens}/**/*.test.{ts,tsx}"],
  testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
  setupFiles: [
    "<rootDir>/test/support/hermesIntl.ts",
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/test/support/moduleMocks.ts",
  ],
});

module.exports = {
  // On a busy runner, expo prebuild and the first transform of a lazy screen each take minutes.
  testTimeout: 420_000,
  workerIdleMemoryLimit: "2GB",
  projects: [
    { ...createProject("unit", "ios"), testMatch: ["<rootDir>/test/unit/**/*.test.ts"] },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
