const path = require('node:path');

const { transformSync } = require('esbuild');

const LOADERS_BY_EXTENSION = { '.ts': 'ts', '.tsx': 'tsx' };

// Unlike babel-jest, this does not hoist `jest.mock`, and `jest.spyOn` cannot replace an export.
module.exports = {
  process: (source, filePath, { transformerConfig: { platform } }) =>
    transformSync(source, {
      loader: LOADERS_BY_EXTENSION[path.extname(filePath)] ?? 'jsx',
      jsx: 'automatic',
      sourcefile: filePath,
      sourcemap: !filePath.includes('node_modules'),
      // Jest runs CommonJS, so `import()` becomes `require`.
      format: 'cjs',
      supported: { 'dynamic-import': false },
      // These two options match babel-preset-expo.
      define: platform && { 'process.env.EXPO_OS': JSON.stringify(platform) },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
};
