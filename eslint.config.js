const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");

/** For each shipped directory, the other source directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ["components", "hooks", "contexts", "navigation", "stores", "theme", "lib"],
  components: ["hooks", "contexts", "navigation", "stores", "theme", "lib"],
  hooks: ["contexts", "navigation", "stores", "theme", "lib"],
  contexts: ["lib"],
  navigation: ["lib"],
  stores: ["lib"],
  services: ["contexts", "lib"],
  theme: [],
  lib: [],
};
const SHIPPED_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);
const UNSHIPPED_DIRECTORIES = ["dev", "test", "scripts", "catalog"];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, allowedDirectories]) => ({
    target,
    from: [...SHIPPED_DIRECTORIES, ...UNSHIPPED_DIRECTORIES].filter(
      (directory) => directory !== target && !allowedDirectories.includes(directory),
    ),
  })),
  { target: "index.ts", from: UNSHIPPED_DIRECTORIES },
];

const nativeBindingImports = {
  group: [
    "@notifee/react-native",
    "@react-native-community/datetimepicker",
    "expo-crypto",
    "expo-document-picker",
    "expo-file-system",
    "expo-iap",
    "expo-sharing",
    "expo-sqlite",
  ],
  message: "Only services/ imports this module. Use useServices().",
};
const reactImports = {
  regex: "^(react|expo|@react|@expo|@tanstack)",
  message: "lib/ is plain TypeScript without React.",
};

const PROPERTIES_MISSING_FROM_HERMES = [
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "Locale" },
  { object: "crypto", property: "randomUUID" },
  { property: "formatToParts" },
  { property: "toSorted" },
];

module.exports = defineConfig([
  { ignores: ["**/.expo", "dist", "**/ios", "**/android", "screenshots", "test-results", "coverage"] },
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "never",
        },
      ],
      // TypeScript checks these, and they parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: SHIPPED_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      "no-restricted-imports": ["error", { patterns: [nativeBindingImports] }],
      "no-restricted-properties": [
        "error",
        ...PROPERTIES_MISSING_FROM_HERMES.map((entry) => ({ ...entry, message: "Hermes does not implement it." })),
      ],
    },
  },
  { files: ["services/**"], rules: { "no-restricted-imports": "off" } },
  {
    files: ["lib/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [nativeBindingImports, reactImports] }] },
  },
  { files: ["test/**"], ignores: ["test/browser/**"], ...jestPlugin.configs["flat/recommended"] },
]);
