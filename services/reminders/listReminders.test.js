import { BRITISH_LOCALE } from '../../dev/standIns/createFakeSystem';
import {
  NOW,
  TODAY,
  buildAppData,
  buildExam,
  buildSession,
  buildSubject,
  buildTimer,
  buildTopic,
} from '../../test/builders/records';
import { t } from '../../test/textContext';
import { toDateString } from '../../utils/dates';
import { createTopicLookup } from '../topics/topicLookup';
import { listReminders } from './listReminders';
import { createContentContext } from './reminderContent';

const TOMORROW = '2027-04-14';
const SUBJECTS = [buildSubject(), buildSubject({ name: 'Biology', sortIndex: 1 })];

function listRemindersInMode(reminderMode, { now = NOW, maxCount = 60, ...collections }) {
  const data = buildAppData({
    subjects: SUBJECTS,
    appSettings: { remindersOn: true, reminderMode },
    ...collections,
  });
  const context = createContentContext(data, {
    today: toDateString(now),
    locale: BRITISH_LOCALE,
    t,
    getTopicLookup: createTopicLookup,
  });
  return listReminders(data, { now, maxCount }).upcoming.map(({ createContent, ...reminder }) => ({
    ...reminder,
    ...createContent(context),
  }));
}

describe.each(['daily', 'beforeSession'])('in %s mode', (reminderMode) => {
  it.each(['done', 'skipped'])('omits a %s session', (status) => {
    const sessions = [buildSession({ date: TOMORROW, status })];

    expect(listRemindersInMode(reminderMode, { sessions })).toEqual([]);
  });

  it('names the topic of a session', () => {
    const sessions = [buildSession({ date: TOMORROW })];
    const topics = [buildTopic({ title: 'Vectors' })];

    const [{ body }] = listRemindersInMode(reminderMode, {
      sessions,
      topics,
      exams: [buildExam()],
    });

    expect(body).toContain('Vectors');
  });

  it('returns the next maxCount reminders, soonest first', () => {
    const dates = ['2027-04-20', '2027-04-01', '2027-04-16', '2027-04-02', '2027-04-15'];
    const sessions = dates.map((date) => buildSession({ id: date, date }));

    const reminders = listRemindersInMode(reminderMode, { sessions, maxCount: 2 });

    expect(reminders.flatMap(({ sessionIds }) => sessionIds)).toEqual(['2027-04-15', '2027-04-16']);
  });
});

describe('a daily reminder', () => {
  it('fires at the reminder time', () => {
    const [{ fireAt }] = listRemindersInMode('daily', {
      sessions: [buildSession({ date: TOMORROW })],
    });

    expect(fireAt).toEqual(new Date(2027, 3, 14, 8, 0));
  });

  it('lists the sessions of its day in start order', () => {
    const sessions = [
      buildSession({ id: 'second', date: TOMORROW, startTime: '17:50' }),
      buildSession({ id: 'first', date: TOMORROW, startTime: '16:55', subjectId: 'biology' }),
    ];

    expect(listRemindersInMode('daily', { sessions })).toMatchObject([
      {
        title: '2 study sessions · 1 h 30 min',
        body: 'Today: Biology 16:55, Maths 17:50',
        sessionIds: ['first', 'second'],
      },
    ]);
  });

  it('opens its day of the plan', () => {
    const [{ url }] = listRemindersInMode('daily', {
      sessions: [buildSession({ date: TOMORROW })],
    });

    expect(url).toBe('/?date=2027-04-14');
  });

  it.each([
    ['07:59:59', 1],
    ['08:00:00', 0],
  ])('for today, at %s, is listed %i time(s)', (time, expectedCount) => {
    const now = new Date(`${TODAY}T${time}`);

    const reminders = listRemindersInMode('daily', { sessions: [buildSession()], now });

    expect(reminders).toHaveLength(expectedCount);
  });

  it('keeps its wall-clock time across the end of daylight saving', () => {
    const sessions = ['2027-10-30', '2027-10-31'].map((date) => buildSession({ date }));

    expect(listRemindersInMode('daily', { sessions })).toMatchObject([
      { fireAt: new Date('2027-10-30T07:00Z') },
      { fireAt: new Date('2027-10-31T08:00Z') },
    ]);
  });
});

describe('a session reminder', () => {
  it('fires 15 minutes before the session', () => {
    const [{ fireAt }] = listRemindersInMode('beforeSession', {
      sessions: [buildSession({ startTime: '17:00' })],
    });

    expect(fireAt).toEqual(new Date(2027, 3, 13, 16, 45));
  });

  it('names the subject and the start time', () => {
    const [{ title }] = listRemindersInMode('beforeSession', { sessions: [buildSession()] });

    expect(title).toBe('Maths starts at 17:00');
  });

  it('opens the timer of its session', () => {
    const [{ url }] = listRemindersInMode('beforeSession', {
      sessions: [buildSession({ id: 'algebra' })],
    });

    expect(url).toBe('/timer?sessionId=algebra');
  });

  it('counts down to the next exam from the day of the session', () => {
    const sessions = [buildSession({ date: '2027-04-24' })];
    const exams = [
      buildExam({ title: 'Paper 1', date: '2027-04-20' }),
      buildExam({ title: 'Paper 2', date: '2027-04-27' }),
    ];

    const { body } = listRemindersInMode('beforeSession', { sessions, exams }).find(({ id }) =>
      id.startsWith('session-'),
    );

    expect(body).toBe('45 min · Paper 2 in 3 days');
  });

  it('fires on the previous day for a session just after midnight', () => {
    const sessions = [buildSession({ date: TOMORROW, startTime: '00:05' })];

    const [{ fireAt }] = listRemindersInMode('beforeSession', { sessions });

    expect(fireAt).toEqual(new Date(2027, 3, 13, 23, 50));
  });

  it('is omitted for a session that starts within 15 minutes', () => {
    const sessions = [buildSession({ startTime: '12:15' })];

    expect(listRemindersInMode('beforeSession', { sessions })).toEqual([]);
  });

  it('is omitted for a session that was started early', () => {
    const sessions = [buildSession({ id: 'algebra' })];
    const timer = buildTimer({ sessionId: 'algebra' });

    const reminders = listRemindersInMode('beforeSession', { sessions, timer });

    expect(reminders.map(({ id }) => id)).toEqual(['timer']);
  });
});

it('gives the time and location of each exam on the evening before', () => {
  const exams = [
    buildExam({ subjectId: 'biology', title: 'Practical', startTime: '13:30' }),
    buildExam({ startTime: '09:00', location: 'Main hall' }),
  ];

  expect(listRemindersInMode('daily', { exams })).toMatchObject([
    {
      fireAt: new Date(2027, 3, 26, 19, 0),
      title: '2 exams tomorrow',
      body: 'Maths Paper 1 · 09:00 · Main hall\nBiology Practical · 13:30',
    },
  ]);
});

describe('the timer reminder', () => {
  const sessions = [buildSession({ id: 'algebra' }), buildSession({ date: TOMORROW })];
  const timer = buildTimer({ sessionId: 'algebra' });

  it('fires when the planned length is reached', () => {
    const [reminder] = listRemindersInMode('daily', { sessions, timer });

    expect(reminder).toMatchObject({
      fireAt: new Date(2027, 3, 13, 12, 45),
      title: 'Time’s up for Maths',
      url: '/timer',
    });
  });

  it('counts towards maxCount', () => {
    const reminders = listRemindersInMode('daily', { sessions, timer, maxCount: 1 });

    expect(reminders.map(({ id }) => id)).toEqual(['timer']);
  });

  it('is omitted once the planned length has passed', () => {
    const now = new Date(2027, 3, 13, 12, 46);

    const reminders = listRemindersInMode('daily', { sessions, timer, now });

    expect(reminders.map(({ id }) => id)).toEqual(['day-2027-04-14']);
  });
});
