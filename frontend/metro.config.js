const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// moment is an optional dependency of react-native-calendars, for agenda lists that Aviso does not use.
config.resolver.blockList = [...config.resolver.blockList, /[\\/]node_modules[\\/]moment[\\/]/];

// Babel compiles the imports, as it does in Jest. Metro's own transform gives about 0.2 MB more bytecode.
config.transformer.getTransformOptions = async () => ({ transform: { experimentalImportSupport: false } });

module.exports = config;
