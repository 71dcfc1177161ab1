const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser engine.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, so that starting pays only for the Diary.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withUniwindConfig(config, { cssEntryFile: './theme.css' });
