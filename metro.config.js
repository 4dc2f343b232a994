const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Without "module", @hookform/resolvers resolves to CommonJS and bundles a second react-hook-form.
config.resolver.resolverMainFields = ["react-native", "browser", "module", "main"];
// inlineRequires evaluates each module on first use, so a launch evaluates only what it needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
