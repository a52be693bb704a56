import { assignTopics } from '../../../services/topics/assignTopics';
import { buildSubject } from '../../builders/records';
import { buildDailySessions, buildExamIn, buildOrderedTopics } from '../../builders/topics';
import { renderApp } from '../../renderApp';
import { pressButton } from '../../userActions';

const DATA = {
  subjects: [buildSubject()],
  exams: [buildExamIn(10)],
  topics: buildOrderedTopics([...'ABCD']),
  sessions: buildDailySessions(10),
};

/** Launches the app on 13 April, then at noon on each of `daysOfApril`, and ticks nothing. */
async function launchOnDays(daysOfApril) {
  let app = await renderApp({ data: DATA });
  for (const day of daysOfApril) app = await app.restart({ now: new Date(2027, 3, day, 12) });
  return app;
}

it.each([
  ['the plan last showed, after days with the app closed', [16], 'ABC'],
  ['was shown again on a day when the app was open', [14, 16], 'AAB'],
])('"Mark all done" stores what %s', async (_, daysOfApril, expectedIds) => {
  const { readCollection } = await launchOnDays(daysOfApril);
  await pressButton(/^3 missed sessions/);

  await pressButton('Mark all done');

  const doneSessions = readCollection('sessions').filter(({ status }) => status === 'done');
  expect(doneSessions.flatMap(({ topicIds }) => topicIds)).toEqual([...expectedIds]);
});

it('gives today the first missed topic after days with the app closed', async () => {
  const { store } = await launchOnDays([16]);

  expect(assignTopics({ ...store.getState(), now: new Date() }).get('day3')).toEqual(['A']);
});
