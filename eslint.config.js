const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-plugin-prettier/recommended");

// A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["contexts", "stores"],
  ["lib"],
  ["constants", "locales"],
  ["types"],
];
// Only entry points and tests import these directories.
const INJECTED_DIRECTORIES = ["database", "device"];
const UI_DIRECTORIES = ["navigation", "screens", "components", "hooks", "contexts", "stores"];

const createZone = (targets, sources) => ({
  target: targets.map((directory) => `./client/${directory}`),
  from: sources.map((directory) => `./client/${directory}`),
});

const zones = [
  ...LAYERS.map((layer, index) =>
    createZone(layer, [...LAYERS.slice(0, index).flat(), ...INJECTED_DIRECTORIES]),
  ),
  createZone(INJECTED_DIRECTORIES, UI_DIRECTORIES),
  { target: "./client", from: ["./dev", "./test", "./bench"] },
];

// Metro does not tree-shake, so a barrel import adds the whole package to the bundle.
const barrelImports = [
  "date-fns",
  "date-fns/locale",
  "@expo/vector-icons",
  "@expo-google-fonts/montserrat",
  "react-native-calendars",
  "victory-native",
].map((name) => ({ name, allowTypeImports: true, message: "Import the individual module." }));

module.exports = defineConfig([
  { ignores: ["dist/", "ios/", "android/", "**/.expo/"] },
  expoConfig,
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["client/**"],
    rules: { "no-restricted-imports": ["error", { paths: barrelImports }] },
  },
  {
    files: ["client/lib/**", "client/database/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: barrelImports,
          patterns: [
            {
              regex: "^@?(react|expo)",
              message: "Domain logic and SQL do not depend on React or Expo.",
            },
          ],
        },
      ],
    },
  },
  {
    // React Navigation loads screens lazily through require() in getComponent.
    files: ["client/navigation/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
