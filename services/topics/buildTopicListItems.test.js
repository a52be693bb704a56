import { NOW, buildExam, buildSubject, buildTopic } from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { toWallClock } from '../../utils/times';
import { buildTopicListItems } from './buildTopicListItems';

it.each([
  [1, ['topic']],
  [2, ['heading', 'topic']],
])('lists a topic for all of %i exam(s) as %j', (examCount, expectedTypes) => {
  const items = buildTopicListItems({
    subject: buildSubject(),
    subjectTopics: [buildTopic()],
    subjectExams: Array.from({ length: examCount }, () => buildExam()),
    wallClock: toWallClock(NOW),
    t,
    formatter,
  });

  expect(items.map((item) => item.type)).toEqual(expectedTypes);
});
