// Checks the output of `npm run export:native`: Hermes bytecode, within budget, nothing from dev/.
const assert = require('node:assert');
const fs = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = path.join(__dirname, '../build/native');
const MAX_BUNDLE_BYTES = 11_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|test|e2e|scripts)\//;

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

const { fileMetadata } = readJson(path.join(EXPORT_DIRECTORY, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const bundle = fs.readFileSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);

  assert.equal(
    bundle.toString('hex', 0, 8),
    HERMES_MAGIC_NUMBER,
    `${platform} bundle is not Hermes bytecode`,
  );
  assert.ok(
    bundle.length <= MAX_BUNDLE_BYTES,
    `${platform} bundle must be at most ${MAX_BUNDLE_BYTES} bytes, received ${bundle.length}`,
  );
  assert.ok(sources.includes('/index.js'), `${platform} source map does not list /index.js`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source)),
    [],
  );

  console.log(
    `${platform}: ${(bundle.length / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} sources`,
  );
}
