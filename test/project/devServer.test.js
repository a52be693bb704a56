import { scripts } from '../../package.json';

// The server's root is dev/, so it cannot serve a split bundle of a library in ../node_modules.
it.each(['dev', 'dev:demo'])('%s turns off lazy bundling', (scriptName) => {
  expect(scripts[scriptName]).toContain('EXPO_NO_METRO_LAZY=1');
});
