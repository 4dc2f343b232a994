const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const phoneConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);

// The default covers only the workspaces and node_modules.
config.watchFolders.push(
  ...["client", "assets"].map((directory) => path.resolve(__dirname, "..", directory)),
);
// expo-sqlite loads its WebAssembly module as an asset.
config.resolver.assetExts.push("wasm");
// The preview must evaluate modules in the same order as a phone.
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
