const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// jschardet's default build needs Node's zlib. Its browser build needs nothing that a phone lacks.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'jschardet' ? { ...context, unstable_conditionNames: ['browser'] } : context,
    name,
    platform,
  );

module.exports = config;
