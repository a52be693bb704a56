import {
  buildAppData,
  buildExam,
  buildLog,
  buildSession,
  buildSubject,
  buildTimer,
  buildTopic,
} from '../../test/builders/records';
import { dropEarlierSeasons } from './earlierSeasons';

const SEASON_START = '2027-01-21';
const MOCK_EXAM = buildExam({ id: 'mock', date: '2027-01-20' });

function dropFrom(collections) {
  const data = buildAppData({ subjects: [buildSubject()], exams: [MOCK_EXAM], ...collections });
  return dropEarlierSeasons(data, SEASON_START);
}

it('keeps the sessions and logs from the first day of the season', () => {
  const sessions = ['2027-01-20', SEASON_START].map((date) => buildSession({ date }));
  const logs = sessions.map(({ date }) => buildLog({ startedAt: `${date}T17:00:00.000Z` }));

  expect(dropFrom({ sessions, logs })).toMatchObject({ sessions: [sessions[1]], logs: [logs[1]] });
});

it('drops a finished subject with its topics', () => {
  expect(dropFrom({ topics: [buildTopic()] })).toMatchObject({
    subjects: [],
    exams: [],
    topics: [],
  });
});

it.each([
  ['an exam to come', { exams: [MOCK_EXAM, buildExam()] }],
  ['no exam yet', { exams: [] }],
  ['a running timer', { timer: buildTimer() }],
])('keeps a subject with %s', (_description, collections) => {
  expect(dropFrom(collections).subjects).toHaveLength(1);
});

it('drops only the topics of an earlier exam from a continuing subject', () => {
  const topics = [buildTopic({ examId: 'mock' }), buildTopic()];

  expect(dropFrom({ exams: [MOCK_EXAM, buildExam()], topics }).topics).toEqual([topics[1]]);
});
