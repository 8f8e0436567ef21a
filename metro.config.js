const { getDefaultConfig } = require('expo/metro-config');

const { JSCHARDET_ENTRY } = require('./plugins/jschardet-transformer');

const config = getDefaultConfig(__dirname);

// Metro swaps these packages' files by their `browser` and `react-native` fields before it reads `exports`, and then
// warns that `exports` lacks the swapped name. Those fields alone give the right files.
const SWAPS_ITS_FILES = /^(?:make-plural(?:\/plurals)?|@exodus\/bytes\/utf16\.js)$/;

config.transformer.babelTransformerPath = require.resolve('./plugins/jschardet-transformer');
config.resolver.resolveRequest = (context, name, platform) => {
  const ownContext = SWAPS_ITS_FILES.test(name) ? { ...context, unstable_enablePackageExports: false } : context;
  return context.resolveRequest(ownContext, name === 'jschardet' ? JSCHARDET_ENTRY : name, platform);
};

module.exports = config;
