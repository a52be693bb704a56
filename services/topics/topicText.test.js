import { t } from '../../test/textContext';
import { summarizeConfidence } from './topicText';

it.each([
  [['low', 'high', null], '1 of 3 topics shaky'],
  [['medium', null, null], '2 topics not rated'],
  [['medium', 'high'], 'No shaky topics'],
])('summarises the ratings %j as %j', (ratings, expected) => {
  const topics = ratings.map((confidence) => ({ confidence }));

  expect(summarizeConfidence(topics, t)).toBe(expected);
});
