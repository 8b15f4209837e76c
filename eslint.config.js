const fs = require("node:fs");
const path = require("node:path");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const SOURCE_DIRECTORY = "./apps/mobile/src";

// A feature imports only from lower layers. Features that are not listed form the top layer.
const FEATURE_LAYERS = [["atms", "auth"], ["reports"], ["map"], ["banks", "photos", "moderation"]];

function createFeatureZone(feature) {
  const layerIndex = FEATURE_LAYERS.findIndex((layer) => layer.includes(feature));
  const lowerLayers = layerIndex === -1 ? FEATURE_LAYERS : FEATURE_LAYERS.slice(0, layerIndex);
  return {
    target: `${SOURCE_DIRECTORY}/features/${feature}`,
    from: `${SOURCE_DIRECTORY}/features`,
    except: [feature, ...lowerLayers.flat()],
  };
}

const importZones = [
  ...fs.readdirSync(path.join(__dirname, SOURCE_DIRECTORY, "features")).map(createFeatureZone),
  { target: `${SOURCE_DIRECTORY}/shared`, from: `${SOURCE_DIRECTORY}/features` },
  { target: `${SOURCE_DIRECTORY}/{features,shared}/**`, from: `${SOURCE_DIRECTORY}/app` },
  { target: `${SOURCE_DIRECTORY}/{app,features,shared}/**`, from: `${SOURCE_DIRECTORY}/adapters` },
  { target: SOURCE_DIRECTORY, from: ["./dev", "./test", "./apps/mobile/test"] },
];

const propertiesMissingInHermes = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "Segmenter" },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

module.exports = defineConfig([
  globalIgnores([
    "**/.expo",
    "**/dist",
    "**/expo-env.d.ts",
    "apps/api",
    "apps/mobile/{android,ios}",
    "output",
    "packages/api-types",
  ]),
  expoConfig,
  {
    rules: {
      // A Playwright fixture must destructure its first parameter, even when it uses none of it.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "no-nested-ternary": "error",
      // tsc checks these, and they parse every imported package again.
      "import/default": "off",
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "{@,@test}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: ["builtin"],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules), {
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    }),
  },
  {
    files: ["apps/mobile/src/**/*.{ts,tsx}"],
    ignores: ["**/*.test.{ts,tsx}"],
    settings: {
      "import/resolver": {
        typescript: { project: path.join(__dirname, "apps/mobile/tsconfig.json") },
      },
    },
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          name: "lucide-react-native",
          allowTypeImports: true,
          message: "The barrel adds 2 MB of bytecode. Import lucide-react-native/icons/<name>.",
        },
        { name: "zod", message: "zod/v3 is 0.5 MB smaller." },
      ],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
      "no-restricted-properties": ["error", ...propertiesMissingInHermes],
    },
  },
  {
    files: ["apps/mobile/src/**/*.{ts,tsx}", "dev/**/*.{ts,tsx}"],
    ignores: ["**/*.test.{ts,tsx}"],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
]);
