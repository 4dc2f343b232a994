const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Without "module", @hookform/resolvers resolves to CommonJS and bundles a second react-hook-form.
config.resolver.resolverMainFields = ["react-native", "browser", "module", "main"];

module.exports = config;
