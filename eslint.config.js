const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const globals = require("globals");

// A directory imports only from its own layer or a later one.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["hooks"],
  ["store", "exports"],
  ["sync", "auth"],
  ["database", "api"],
  ["domain", "utils"],
  ["data", "theme", "i18n", "locales", "assets"],
];
const LAYER_DIRECTORIES = LAYERS.flat();

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: "A directory imports only from its own layer or a lower one (docs/architecture.md).",
}));

module.exports = [
  { ignores: ["build/", "server/", "**/.expo/", "api/schema.d.ts"] },
  ...expoConfig,
  prettierConfig,
  {
    // By default resolved paths expire after 30 s, and a full run then resolves them again and again.
    settings: { "import/cache": { lifetime: Infinity } },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-named-as-default-member": "off",
      "import/namespace": "off",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: [...LAYER_DIRECTORIES, "App.js"],
              from: "services",
              message: "Only entry points import services.",
            },
            {
              target: [...LAYER_DIRECTORIES, "services", "App.js", "index.js"],
              from: ["dev", "test", "scripts"],
              message: "Production code does not import development code.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["{sync,auth,database,api,domain}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^@?(react|expo)", message: "This layer also runs in Node, without React or Expo." }] },
      ],
    },
  },
  { files: ["test/**"], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ["scripts/**", "dev/**", "*.config.js"], languageOptions: { globals: globals.node } },
];
