import { scripts } from '../../package.json';

// The server's root is dev/, so it cannot serve a split bundle of a library in ../node_modules.
it.each(['dev', 'dev:demo'])('%s serves dynamic imports in the main bundle', (scriptName) => {
  expect(scripts[scriptName]).toContain('EXPO_NO_METRO_LAZY=1');
});
