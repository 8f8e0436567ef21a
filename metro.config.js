const { getDefaultConfig } = require('expo/metro-config');

const { JSCHARDET_ENTRY } = require('./plugins/jschardet-transformer');

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath = require.resolve('./plugins/jschardet-transformer');
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'jschardet' ? JSCHARDET_ENTRY : name, platform);

module.exports = config;
