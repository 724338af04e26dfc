const linguiTransformer = require('@lingui/metro-transformer/expo');

function escapeJsonCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

// Lingui compiles a catalog to one JSON string, which Hermes stores with 2 bytes per character unless all of it is
// ASCII. JSON escapes parse to the same messages.
const asciiCatalogPlugin = {
  visitor: {
    StringLiteral({ node }) {
      node.value = node.value.replace(/[\u0080-\uFFFF]/g, escapeJsonCharacter);
    },
  },
};

module.exports = {
  ...linguiTransformer,
  transform({ plugins = [], ...parameters }) {
    const isCatalog = parameters.filename.endsWith('.po');
    return linguiTransformer.transform({
      ...parameters,
      plugins: isCatalog ? [...plugins, asciiCatalogPlugin] : plugins,
    });
  },
};
