const { getSentryExpoConfig } = require('@sentry/react-native/metro');

/** Used by the release and by dev/, so that both resolve the same modules. */
function createMetroConfig(projectRoot) {
  // Adds the debug ids that match a crash to its source map, and leaves out the browser's replay.
  const config = getSentryExpoConfig(projectRoot, { includeWebReplay: false });
  const resolveWithSentry = config.resolver.resolveRequest;

  // Takes each package's CommonJS build, as Jest does. Otherwise a package that one module imports
  // and another requires, such as react-hook-form, is bundled twice.
  config.resolver.resolveRequest = (context, moduleName, platform) =>
    resolveWithSentry({ ...context, isESMImport: false }, moduleName, platform);
  return config;
}

module.exports = { createMetroConfig };
