const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration that the device and dev project roots share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.babelTransformerPath = require.resolve('./metroTransformer');
  // Inline requires defer each screen, catalog and library until its first use.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  config.resolver.sourceExts.push('po');
  return config;
}

module.exports = { createMetroConfig };
