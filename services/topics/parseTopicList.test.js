import { parseTopicList } from './parseTopicList';

it.each([
  '• Enzymes',
  '•Enzymes',
  '- Enzymes',
  '-Enzymes',
  '  * Enzymes ',
  '– Enzymes',
  '○\tEnzymes',
  'o\tEnzymes',
  '\uf0b7\tEnzymes',
  '☐ Enzymes',
  '✔️ Enzymes',
  '✅Enzymes',
  '- [ ] Enzymes',
  '[x] Enzymes',
  '➡️ Enzymes',
  '🟢 Enzymes',
  '❌ Enzymes',
  '-> Enzymes',
  '> Enzymes',
  '## Enzymes',
  '**Enzymes**',
  '* **Enzymes**',
  '*Enzymes*',
  'Enzymes\t☐\t☐\t☐',
  '\ufeffEnzymes\u00a0',
])('reads %j as "Enzymes"', (line) => {
  expect(parseTopicList(line)).toEqual(['Enzymes']);
});

it.each([
  '5.1 The nervous system',
  '1) Vectors',
  '(a) Tort',
  '-ar verbs',
  '-1 to 1',
  'A → B',
  'main()',
  '-mente adverbs',
  '> 0 and < 1',
  '#include',
  'A* and D* search',
  '2*3*4',
  'o que é',
  '光合作用',
])('leaves %j as it is', (line) => {
  expect(parseTopicList(line)).toEqual([line]);
});

it('keeps the numbering around a tick box', () => {
  expect(parseTopicList('☐ 1. Cells\n2. ☐ Enzymes')).toEqual(['1. Cells', '2. Enzymes']);
});

it('drops blank lines and lines with only a marker', () => {
  expect(parseTopicList('Cells\r\n\r\n•\r---\n \u2028Enzymes')).toEqual(['Cells', 'Enzymes']);
});

it('keeps the numbering before emphasised text', () => {
  expect(parseTopicList('1. **Cells**: structure')).toEqual(['1. Cells: structure']);
});

it('drops dashes without a space when they are the bullets of the list', () => {
  expect(parseTopicList('-cells\n-enzymes\n-the eye')).toEqual(['cells', 'enzymes', 'the eye']);
});

it.each([
  ['a list of suffixes', ['-ar verbs', '-er verbs', '-tion nouns']],
  ['suffixes in a list without bullets', ['Nouns', 'Tenses', '-ar verbs', '-mente adverbs']],
])('keeps the dashes of %s', (_, lines) => {
  expect(parseTopicList(lines.join('\n'))).toEqual(lines);
});
