import fs from 'node:fs';
import path from 'node:path';

// Loaded first, so that its `afterEach` hooks apply to every suite.
import './renderApp';

const SUITE_SUFFIX = '.suite.js';

/**
 * Runs each SUITE_SUFFIX file under `directory` in a `describe` named after its path. Jest loads
 * and warms up the app once a test file, which takes as long as about fifteen screen tests.
 */
export function describeSuites(directory) {
  const suitePaths = fs
    .readdirSync(directory, { recursive: true })
    .filter((filePath) => filePath.endsWith(SUITE_SUFFIX))
    .sort();

  for (const suitePath of suitePaths) {
    describe(suitePath.replace(SUITE_SUFFIX, ''), () => {
      require(path.join(directory, suitePath));
    });
  }
}
