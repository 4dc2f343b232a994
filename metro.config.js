const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Without "module", @hookform/resolvers resolves to CommonJS and bundles a second react-hook-form.
config.resolver.resolverMainFields = ["react-native", "browser", "module", "main"];
// inlineRequires evaluates each module on first use, so a launch evaluates only what it needs.
// An entry point is exempt, because its imports install the polyfills and the bundle loader.
config.transformer.getTransformOptions = async (entryPaths) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: Object.fromEntries(entryPaths.map((path) => [path, true])) },
  },
});

module.exports = config;
