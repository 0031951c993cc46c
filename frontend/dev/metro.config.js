const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = releaseConfig.resolver.blockList;
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

module.exports = config;
