import { buildTopic } from '../../test/builders/records';
import { buildNumberedTopics } from '../../test/builders/topics';
import { t } from '../../test/textContext';
import { checkTopicList, validateTopicTitle } from './validateTopics';

const checkMathsList = (text, topics = []) =>
  checkTopicList(text, { topics, subjectId: 'maths', t });

describe('checkTopicList', () => {
  it('omits a stored title without an error', () => {
    expect(checkMathsList('algebra\nVectors', [buildTopic()])).toMatchObject({
      titles: ['Vectors'],
      error: null,
    });
  });

  it('names the omitted title', () => {
    expect(checkMathsList('algebra\nVectors', [buildTopic()]).repeatMessage).toBe(
      '“algebra” is already in your list, so it will be left out.',
    );
  });

  it('counts the repeats within the text', () => {
    expect(checkMathsList('A\nB\nA\nB').repeatMessage).toMatch(/^“A” and 1 other are already/);
  });

  it('accepts the title of another subject', () => {
    expect(checkMathsList('Algebra', [buildTopic({ subjectId: 'art' })]).titles).toEqual([
      'Algebra',
    ]);
  });

  it('accepts a 300th topic of 120 characters', () => {
    expect(checkMathsList('🧪'.repeat(120), buildNumberedTopics(299)).error).toBeNull();
  });

  it.each([
    ['no topic', '•\n', [], /^Enter at least one/],
    ['121 characters', 'a'.repeat(121), [], /^Shorten “a+…” to 120 characters/],
    ['a 301st topic', 'A\nB\nC', buildNumberedTopics(299), /up to 300 topics. Remove 2 lines/],
    ['a 3,001st topic', 'A', buildNumberedTopics(3000, { subjectId: 'art' }), /3000 topics in all/],
  ])('refuses %s', (_description, text, topics, expected) => {
    expect(checkMathsList(text, topics).error).toMatch(expected);
  });
});

describe('validateTopicTitle', () => {
  const topics = buildNumberedTopics(2);

  it.each([
    ['TOPIC 1', null],
    ['topic 2', 'This subject already has a topic with that name'],
    ['', 'Enter a name for this topic'],
    ['a'.repeat(121), 'Shorten the name to 120 characters or fewer'],
  ])('validates a rename of "Topic 1" to %j as %j', (title, expected) => {
    expect(validateTopicTitle({ ...topics[0], title }, { topics, t })).toBe(expected);
  });
});
