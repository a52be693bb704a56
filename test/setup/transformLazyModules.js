// Jest runs CommonJS, so `import()` becomes `require`. Babel would take a minute over PDF.js.
const { transformSync } = require('esbuild');

module.exports = {
  process: (source) =>
    transformSync(source, { format: 'cjs', supported: { 'dynamic-import': false } }),
};
