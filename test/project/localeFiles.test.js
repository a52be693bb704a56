import { FORMATS } from '../../i18n/formats';
import en from '../../i18n/locales/en.json';
import es from '../../i18n/locales/es.json';
import { readAppSource } from './readAppSource';

// "{{date}}" or "{{date, lowercase}}"
const PLACEHOLDER_PATTERN = /{{(\w+)(?:, (\w+))?}}/g;

function listEntries(texts, keyPrefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: keyPrefix + name, text: value }]
      : listEntries(value, `${keyPrefix}${name}.`),
  );
}

function listKeys(entries) {
  return entries.map(({ key }) => key);
}

function listCaptures(text, pattern, groupIndex = 1) {
  return [...text.matchAll(pattern)].flatMap((match) => match[groupIndex] ?? []);
}

const englishEntries = listEntries(en);
const spanishEntries = listEntries(es);

describe('es.json', () => {
  it('has the keys of en.json, except the month-first date patterns', () => {
    const expectedKeys = listKeys(englishEntries).filter((key) => !key.endsWith('_monthFirst'));

    expect(listKeys(spanishEntries).sort()).toEqual(expectedKeys.sort());
  });

  it('has the placeholders of en.json in each text', () => {
    const toPlaceholderEntry = ({ key, text }) => [
      key,
      listCaptures(text, PLACEHOLDER_PATTERN).sort(),
    ];

    expect(Object.fromEntries(englishEntries.map(toPlaceholderEntry))).toMatchObject(
      Object.fromEntries(spanishEntries.map(toPlaceholderEntry)),
    );
  });

  it('applies only formats that exist', () => {
    const formatNames = spanishEntries.flatMap(({ text }) =>
      listCaptures(text, PLACEHOLDER_PATTERN, 2),
    );

    expect(formatNames.filter((name) => name !== 'number' && !(name in FORMATS))).toEqual([]);
  });

  it.each([
    ['lowercase', 'a date after an article', /\b(el|del|al) {{(date|dates|day)}}/i],
    [
      'spanishTimeArticle',
      'a time after a preposition',
      /\b(a|de|desde|hasta)( las?)? {{times?}}/i,
    ],
  ])('applies %s to %s', (_formatName, _description, faultPattern) => {
    expect(spanishEntries.filter(({ text }) => faultPattern.test(text))).toEqual([]);
  });
});

describe('en.json', () => {
  const source = readAppSource();
  const sourceWords = new Set(source.match(/\w+/g));
  // As the code names them: without a plural or context suffix, or an array index.
  const baseKeys = listKeys(englishEntries).map((key) => key.replace(/(_\w+|\.\d+)$/, ''));

  // The first argument of `t`, and any literal or template that starts with a section's name.
  const references = [
    ...listCaptures(source, /\bt\(\s*'([^']+)'/g),
    ...listCaptures(source, /['`](\w+\.(?:[\w.]|\${[^}]+})+)['`]/g).filter(
      (literal) => literal.split('.')[0] in en,
    ),
  ];
  // A reference matches its key and those below it. A template's expression matches any segments.
  const referencePatterns = [...new Set(references)].map((reference) => {
    const staticParts = reference.split(/\${[^}]+}/).map((part) => part.replaceAll('.', '\\.'));
    return new RegExp(`^${staticParts.join('.+')}(\\.|$)`);
  });

  /** Also accepts a `segment` that the code builds from a name and a suffix. */
  function isSegmentInSource(segment) {
    return (
      sourceWords.has(segment) ||
      segment.split(/(?=[A-Z][a-z]+$)/).every((word) => sourceWords.has(word))
    );
  }

  function isKeyUsed(key) {
    return (
      referencePatterns.some((pattern) => pattern.test(key)) &&
      key.split('.').every(isSegmentInSource)
    );
  }

  it('has each key that the code names', () => {
    const unmatchedPatterns = referencePatterns.filter(
      (pattern) => !baseKeys.some((key) => pattern.test(key)),
    );

    expect(unmatchedPatterns).toEqual([]);
  });

  it('has no unused key', () => {
    expect(baseKeys.filter((key) => !isKeyUsed(key))).toEqual([]);
  });
});
