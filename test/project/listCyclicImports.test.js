import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { listCyclicImports } from '../../scripts/listCyclicImports';

let layerPath;

beforeEach(() => {
  layerPath = fs.mkdtempSync(path.join(os.tmpdir(), 'layer-'));
});

afterEach(() => fs.rmSync(layerPath, { recursive: true }));

function listCycles(specifiersByModulePath) {
  for (const [modulePath, specifier] of Object.entries(specifiersByModulePath)) {
    const filePath = path.join(layerPath, modulePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, `import { value } from '${specifier}';`);
  }
  return listCyclicImports(layerPath).map(({ cycle }) => cycle.join(' '));
}

it('accepts imports that go one way', () => {
  expect(listCycles({ 'a/first.js': '../b/first', 'b/first.js': './second' })).toEqual([]);
});

it('reports both directions of a cycle that no single module is part of', () => {
  const cycles = listCycles({ 'a/first.js': '../b/first', 'b/nested/second.js': '../../a/second' });

  expect(cycles).toEqual(['a b a', 'b a b']);
});

it('reports a cycle through a third directory', () => {
  const cycles = listCycles({
    'a/first.js': '../b/first',
    'b/first.js': '../c/first',
    'c/first.js': '../a/second',
  });

  expect(cycles).toContain('a b c a');
});
