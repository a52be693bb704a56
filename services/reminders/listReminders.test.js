import {
  NOW,
  TODAY,
  buildAppData,
  buildExam,
  buildSession,
  buildSubject,
  buildTimer,
} from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { listReminders } from './listReminders';

const TOMORROW = '2027-04-14';
const SUBJECTS = [buildSubject(), buildSubject({ name: 'Biology', sortIndex: 1 })];

function listRemindersInMode(reminderMode, { now = NOW, maxCount = 60, ...collections }) {
  const data = buildAppData({ subjects: SUBJECTS, appSettings: { reminderMode }, ...collections });
  return listReminders(data, { now, maxCount, t, formatter });
}

describe.each(['daily', 'beforeSession'])('in %s mode', (reminderMode) => {
  it.each(['done', 'skipped'])('omits a %s session', (status) => {
    const sessions = [buildSession({ date: TOMORROW, status })];

    expect(listRemindersInMode(reminderMode, { sessions })).toEqual([]);
  });

  it('returns the next maxCount reminders, soonest first', () => {
    const dates = ['2027-04-20', '2027-04-01', '2027-04-16', '2027-04-02', '2027-04-15'];
    const sessions = dates.map((date) => buildSession({ id: date, date }));

    const reminders = listRemindersInMode(reminderMode, { sessions, maxCount: 2 });

    expect(reminders.flatMap(({ sessionIds }) => sessionIds)).toEqual(['2027-04-15', '2027-04-16']);
  });
});

describe('a daily reminder', () => {
  it('lists the sessions of its day at the reminder time', () => {
    const sessions = [
      buildSession({ id: 'second', date: TOMORROW, startTime: '17:50' }),
      buildSession({ id: 'first', date: TOMORROW, startTime: '16:55', subjectId: 'biology' }),
    ];

    expect(listRemindersInMode('daily', { sessions })).toEqual([
      {
        id: 'day-2027-04-14',
        fireAt: new Date(2027, 3, 14, 8, 0),
        title: '2 study sessions · 1 h 30 min',
        body: 'Today: Biology 16:55, Maths 17:50',
        url: '/?date=2027-04-14',
        sessionIds: ['first', 'second'],
      },
    ]);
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
  it('fires 15 minutes before the session and opens its timer', () => {
    const sessions = [buildSession({ id: 'algebra', startTime: '17:00' })];

    expect(listRemindersInMode('beforeSession', { sessions })).toMatchObject([
      {
        fireAt: new Date(2027, 3, 13, 16, 45),
        title: 'Maths starts at 17:00',
        url: '/timer?sessionId=algebra',
      },
    ]);
  });

  it('counts down to the next exam from the day of the session', () => {
    const sessions = [buildSession({ date: '2027-04-24' })];
    const exams = [
      buildExam({ title: 'Paper 1', date: '2027-04-20' }),
      buildExam({ title: 'Paper 2', date: '2027-04-27' }),
    ];

    const [{ body }] = listRemindersInMode('beforeSession', { sessions, exams });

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
