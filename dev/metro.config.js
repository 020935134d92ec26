const { getDefaultConfig } = require("expo/metro-config");
const escapeRegExp = require("lodash/escapeRegExp");
const path = require("node:path");

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [rootDirectory];
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${escapeRegExp(rootDirectory)}/(server|build)/`),
];
// The browser preview loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
