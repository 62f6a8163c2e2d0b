import js from "@eslint/js";
import jest from "eslint-plugin-jest";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import { existsSync, readdirSync } from "node:fs";
import ts from "typescript-eslint";

const JEST_FILES = ["**/*.test.{ts,tsx}", "**/__mocks__/**", "tests/**"];
const TEST_FILES = [...JEST_FILES, "e2e/**"];

/** A layer may import those after it, and never those before it. */
const LAYERS = ["features", "components", "stores", "i18n", "device", "theme", "core"];

const featuresFolder = new URL("lib/features", import.meta.url);
const FEATURES = existsSync(featuresFolder) ? readdirSync(featuresFolder) : [];

/** Matches these folders by the `@/` alias and by a relative path. */
function folders(parent, names, message) {
  return { regex: `^(@/${parent}|(\\.\\./)+(${parent})?)(${names.join("|")})(/|$)`, message };
}

const APP_IMPORTS = [
  folders("", ["app", "scripts", "tests", "e2e"], "The app imports only lib, locales and assets."),
  { regex: "^node:", message: "A phone has no Node modules." },
];

const CORE_IMPORTS = [
  {
    regex: "^(@?react|@?expo|zustand|i18next|(fs|path|os|https?|child_process)(/|$))",
    message: "lib/core has no React, Expo or I/O.",
  },
];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [...APP_IMPORTS, ...patterns] }] },
  };
}

const layerRules = LAYERS.slice(1).map((layer, index) =>
  restrictImports(
    [`lib/${layer}/**`],
    [
      folders("lib/", LAYERS.slice(0, index + 1), `Imports run one way: ${LAYERS.join(" → ")}.`),
      ...(layer === "core" ? CORE_IMPORTS : []),
    ],
  ),
);

const featureRules = FEATURES.map((feature) =>
  restrictImports(
    [`lib/features/${feature}/**`],
    FEATURES.filter((other) => other !== feature).map((other) =>
      folders("lib/features/", [other], "Features do not import each other."),
    ),
  ),
);

/** Jest and Chromium have all of these. `lib` in tsconfig.source.json keeps out what is newer. */
const MISSING_FROM_HERMES = [
  { property: "toSorted" },
  { property: "isWellFormed" },
  { property: "toWellFormed" },
  { property: "isSubsetOf" },
  { property: "isSupersetOf" },
  { property: "isDisjointFrom" },
  { property: "symmetricDifference" },
  { property: "throwIfAborted" },
  { property: "formatRange" },
  { object: "Array", property: "fromAsync" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Iterator" },
  { object: "Intl", property: "Locale" },
  ...["Segmenter", "ListFormat", "RelativeTimeFormat", "DisplayNames", "DurationFormat"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((entry) => ({ ...entry, message: "Hermes, the phone's engine, lacks it." }));

const BROWSER_GLOBALS = [
  ...["document", "window", "navigator", "location", "history", "matchMedia"],
  ...["localStorage", "sessionStorage", "indexedDB", "caches", "crypto", "Audio"],
].map((name) => ({ name, message: "A phone lacks it: use a `.web.ts` twin." }));

export default defineConfig(
  globalIgnores([
    "dist/",
    "dist-*/",
    ".expo/",
    ".cache/",
    "android/",
    "ios/",
    "assets/generated/",
    "coverage/",
    "playwright-report/",
    "test-results/",
    "expo-env.d.ts",
  ]),
  js.configs.recommended,
  { files: ["**/*.{js,mjs,cjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [ts.configs.recommendedTypeChecked, ts.configs.stylisticTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["{app,lib}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      "no-restricted-properties": [
        "error",
        ...MISSING_FROM_HERMES,
        { object: "Alert", message: "It does nothing on the web: use a dialog or a toast." },
      ],
    },
  },
  {
    files: ["{app,lib}/**/*.{ts,tsx}"],
    ignores: [
      ...TEST_FILES,
      "**/*.web.{ts,tsx}",
      "lib/device/download-file.ts",
      "lib/i18n/i18n.ts",
    ],
    rules: { "no-restricted-globals": ["error", ...BROWSER_GLOBALS] },
  },
  restrictImports(["{app,lib}/**"], []),
  layerRules,
  featureRules,
  {
    files: JEST_FILES,
    extends: [jest.configs["flat/recommended"]],
    rules: {
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect", "expect*", "fc.assert"] }],
      "@typescript-eslint/unbound-method": "off",
      "jest/unbound-method": "error",
    },
  },
);
