import { NOW, TODAY, buildExam, buildLog, buildSession } from '../../test/builders/records';
import { buildDailySessions, buildExamIn, buildOrderedTopics } from '../../test/builders/topics';
import { assignTopics } from './assignTopics';

const TOMORROW_NOON = new Date(2027, 3, 14, 12);

/** Returns the joined topic ids of each planned session, such as ['AB', 'C']. */
function listAssigned({ topics, sessions, exams = [buildExamIn(30)], now = NOW, ...data }) {
  const assignment = assignTopics({
    topics: buildOrderedTopics(topics),
    sessions,
    exams,
    now,
    ...data,
  });
  return [...assignment.values()].map((topicIds) => topicIds.join(''));
}

const buildDoneFields = (...topicIds) => ({ status: 'done', topicIds });

describe('the result', () => {
  it('holds only the planned sessions from today on', () => {
    const sessions = buildDailySessions(4, { 1: { status: 'done' }, 2: { status: 'skipped' } });

    const assignment = assignTopics({ topics: [], exams: [], sessions, now: TOMORROW_NOON });

    expect(assignment).toEqual(new Map([['day3', []]]));
  });

  it('gives a session no topic of another subject', () => {
    const sessions = [buildSession({ subjectId: 'art' })];

    expect(listAssigned({ topics: ['A'], sessions })).toEqual(['']);
  });
});

describe('coverage', () => {
  it('follows list order', () => {
    const topics = [{ title: 'A', sortIndex: 5 }, 'B', 'C'];

    expect(listAssigned({ topics, sessions: buildDailySessions(3) })).toEqual(['B', 'C', 'A']);
  });

  it('shares surplus topics evenly', () => {
    const sessions = buildDailySessions(3);

    expect(listAssigned({ topics: [...'ABCDEFG'], sessions })).toEqual(['ABC', 'DE', 'FG']);
  });

  it('takes the topics of the earlier exam first', () => {
    const exams = [buildExamIn(1, { id: 'first' }), buildExamIn(9, { id: 'second' })];
    const topics = [
      { title: 'A', examId: 'second' },
      { title: 'B', examId: 'first' },
    ];

    expect(listAssigned({ topics, exams, sessions: buildDailySessions(2) })).toEqual(['B', 'A']);
  });

  it('brings a topic for all exams up before the next exam', () => {
    const exams = [buildExamIn(1), buildExamIn(9)];

    expect(listAssigned({ topics: [...'AB'], exams, sessions: buildDailySessions(4) })[0]).toBe(
      'AB',
    );
  });

  it('takes one topic a session when the subject has no exam', () => {
    const sessions = buildDailySessions(2);

    expect(listAssigned({ topics: [...'ABC'], exams: [], sessions })).toEqual(['A', 'B']);
  });

  it('passes the topic of a missed session to the next', () => {
    const sessions = buildDailySessions(3);

    expect(listAssigned({ topics: [...'AB'], sessions, now: TOMORROW_NOON })).toEqual(['A', 'B']);
  });

  it('starts again in a new season', () => {
    const sessions = [
      buildSession({ date: '2027-01-05', ...buildDoneFields('A') }),
      buildSession(),
    ];
    const planSettings = { seasonStart: '2027-02-01' };

    expect(listAssigned({ topics: [...'AB'], sessions, planSettings })).toEqual(['AB']);
  });
});

describe('a session on the day of the exam', () => {
  it.each([
    ['08:00', '09:00', 'A'],
    ['08:30', '09:00', ''],
    ['17:00', '09:00', ''],
    ['08:00', null, ''],
  ])('at %s, with the exam at %s, takes %j', (startTime, examTime, expected) => {
    const exams = [buildExam({ date: TODAY, startTime: examTime })];
    const sessions = [buildSession({ startTime })];

    expect(listAssigned({ topics: ['A'], exams, sessions })).toEqual([expected]);
  });
});

describe('the last session before an exam', () => {
  const topics = [{ title: 'A', confidence: 'high' }, { title: 'B', confidence: 'low' }, 'C'];

  it('takes the weakest topic', () => {
    expect(listAssigned({ topics, sessions: buildDailySessions(4) })).toEqual([...'ABCB']);
  });

  it('yields to coverage', () => {
    expect(listAssigned({ topics, sessions: buildDailySessions(3) })).toEqual([...'ABC']);
  });

  it('does not yield to the coverage of a later exam', () => {
    const assigned = listAssigned({
      topics: [...'ABCDE'].map((title) => ({ title, examId: title === 'A' ? 'first' : 'second' })),
      exams: [buildExamIn(2, { id: 'first' }), buildExamIn(9, { id: 'second' })],
      sessions: buildDailySessions(3),
    });

    expect(assigned).toEqual(['AB', 'A', 'CDE']);
  });
});

it('returns to each Shaky topic before its exam when the next exam’s topics can wait', () => {
  const assigned = listAssigned({
    topics: [
      ...[...'AB'].map((title) => ({ title, examId: 'first', confidence: 'low' })),
      ...[...'CD'].map((title) => ({ title, examId: 'second' })),
    ],
    exams: [buildExamIn(4, { id: 'first' }), buildExamIn(9, { id: 'second' })],
    sessions: buildDailySessions(7),
  });

  expect(assigned).toEqual([...'ABABCDC']);
});

it('returns to Shaky topics only while every later exam keeps its last review', () => {
  const assigned = listAssigned({
    topics: [
      ...[...'AB'].map((title) => ({ title, examId: 'first', confidence: 'low' })),
      { title: 'C', examId: 'second' },
      ...[...'DE'].map((title) => ({ title, examId: 'third' })),
    ],
    exams: [
      buildExamIn(4, { id: 'first' }),
      buildExamIn(6, { id: 'second' }),
      buildExamIn(8, { id: 'third' }),
    ],
    sessions: buildDailySessions(8),
  });

  expect(assigned).toEqual([...'ABCADCED']);
});

describe('a topic in progress', () => {
  const topics = [{ title: 'A', isInProgress: true }, { title: 'B', confidence: 'low' }, 'C'];

  it('takes the next session only', () => {
    const sessions = buildDailySessions(4, { 0: buildDoneFields('A') });

    expect(listAssigned({ topics, sessions })).toEqual([...'ABC']);
  });

  it('does not displace coverage', () => {
    const sessions = buildDailySessions(3, { 0: buildDoneFields('A') });

    expect(listAssigned({ topics, sessions })).toEqual(['AB', 'C']);
  });

  it('displaces the last review', () => {
    const sessions = buildDailySessions(2, { 0: buildDoneFields('A', 'B', 'C') });

    expect(listAssigned({ topics, sessions })).toEqual(['A']);
  });

  it('waits for the session after a picked one', () => {
    const sessions = buildDailySessions(4, { 0: buildDoneFields('A'), 1: { topicIds: ['C'] } });

    expect(listAssigned({ topics, sessions })).toEqual([...'CAB']);
  });

  it('follows a session that was stopped early', () => {
    const sessions = buildDailySessions(4, { 0: { topicIds: ['A'] } });
    const logs = [buildLog({ sessionId: 'day0', minutes: 10 })];

    expect(listAssigned({ topics, sessions, logs })).toEqual([...'AABC']);
  });

  it('does not move to a session before the one that studied it', () => {
    const sessions = buildDailySessions(4, { 1: buildDoneFields('A') });

    expect(listAssigned({ topics, sessions })).toEqual([...'BAC']);
  });
});

describe('picked topics', () => {
  it('stay, and count as covered', () => {
    const sessions = buildDailySessions(3, { 2: { topicIds: ['A'] } });

    expect(listAssigned({ topics: [...'ABC'], sessions })).toEqual([...'BCA']);
  });

  it('are replaced once they have all been deleted', () => {
    const sessions = [buildSession({ topicIds: ['deleted'] })];

    expect(listAssigned({ topics: ['A'], sessions })).toEqual(['A']);
  });
});
