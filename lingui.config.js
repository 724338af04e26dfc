const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['en', 'fr', 'de', 'es', 'pt', 'pl', 'it'],
  catalogs: [
    { path: '<rootDir>/src/i18n/catalogs/{locale}', include: ['<rootDir>/src'], exclude: ['**/*.test.*', '**/*.d.ts'] },
  ],
  format: formatter({ lineNumbers: false }),
};
