const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const globals = require("globals");

const LEAVES = ["locales", "theme", "utils"];

/** A directory may import the directories of its own layer and of those below it. */
const LAYERS = [
  ["dev", "tests"],
  ["bootstrap"],
  ["app"],
  ["components"],
  ["hooks"],
  ["context"],
  ["services"],
  ["stores", "device"],
  ["domain"],
  ["api"],
  LEAVES,
];

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**"];
const SHARED_WITH_DASHBOARD = ["api", "domain", "locales", "utils"];

const NATIVE_MODULES = {
  regex: "^(react-native|expo|@expo|@/theme$)",
  message: "Code that runs in a browser or the dashboard cannot import a native module.",
};

function forbidDirectories(directories) {
  return {
    regex: `^(@/|(\\.\\./)+)(${directories.join("|")})(/|$)`,
    message: "Imports point downward only; see docs/architecture.md.",
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

const layerRules = LAYERS.slice(1).flatMap((directories, index) =>
  directories.map((directory) => {
    const higherDirectories = LAYERS.slice(0, index + 1).flat();
    const patterns = [forbidDirectories([...higherDirectories, "dashboard", "device/expo"])];
    if (SHARED_WITH_DASHBOARD.includes(directory)) patterns.push(NATIVE_MODULES);
    return restrictImports([`${directory}/**`], patterns);
  }),
);

const APP_DIRECTORIES = LAYERS.flat().filter(
  (directory) => ![...SHARED_WITH_DASHBOARD, "theme"].includes(directory),
);

module.exports = defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "**/*.generated.*",
    "**/expo-env.d.ts",
    "build/",
    "server/",
    "dev/.data/",
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-require-imports": ["error", { allow: ["^@/assets/"] }],
      "no-nested-ternary": "error",
    },
  },
  // These load a module only on one platform, or inside a Jest mock factory.
  {
    files: ["dev/index.tsx", ...TEST_FILES],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  ...layerRules,
  restrictImports(["index.tsx"], [forbidDirectories(["dev", "tests"])]),
  restrictImports(
    ["dashboard/**", "map/**"],
    [{ ...forbidDirectories([]), regex: `^@/(${APP_DIRECTORIES.join("|")})/` }, NATIVE_MODULES],
  ),
]);
