const fs = require('node:fs');
const path = require('node:path');

const RELATIVE_IMPORT_PATTERN = /(?:from |import\(?\s*)'(\.[^']*)'/g;

/** Returns a Map from each subdirectory of `layerPath` to the others that its modules import. */
function readImportGraph(layerPath) {
  const graph = new Map();
  const modulePaths = fs
    .readdirSync(layerPath, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('.test.js'));

  for (const modulePath of modulePaths) {
    const [importer] = modulePath.split(path.sep);
    const source = fs.readFileSync(path.join(layerPath, modulePath), 'utf8');
    if (!graph.has(importer)) graph.set(importer, new Set());

    for (const [, specifier] of source.matchAll(RELATIVE_IMPORT_PATTERN)) {
      const [imported] = path.join(path.dirname(modulePath), specifier).split(path.sep);
      if (imported !== importer) graph.get(importer).add(imported);
    }
  }
  return graph;
}

/** Returns the shortest chain of imports from `start` to `end`, or undefined. */
function findImportChain(graph, start, end) {
  const chainsByDirectory = new Map([[start, [start]]]);
  // A Map's iterator also visits the entries that are added during the loop.
  for (const [directory, chain] of chainsByDirectory) {
    for (const imported of graph.get(directory) ?? []) {
      if (!chainsByDirectory.has(imported)) chainsByDirectory.set(imported, [...chain, imported]);
    }
  }
  return chainsByDirectory.get(end);
}

/**
 * Returns `{ importer, imported, cycle }` for each pair of subdirectories of `layerPath` whose
 * import is part of a cycle.
 */
function listCyclicImports(layerPath) {
  const graph = readImportGraph(layerPath);
  return [...graph].flatMap(([importer, importedDirectories]) =>
    [...importedDirectories].flatMap((imported) => {
      const chain = findImportChain(graph, imported, importer);
      return chain ? [{ importer, imported, cycle: [importer, ...chain] }] : [];
    }),
  );
}

module.exports = { listCyclicImports };
