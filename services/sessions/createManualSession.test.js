import {
  TODAY,
  buildAppData,
  buildExam,
  buildException,
  buildSession,
  buildSubject,
  buildWeekdaySlots,
} from '../../test/builders/records';
import { toRange } from '../../utils/timeRanges';
import { toMinuteOfDay } from '../../utils/times';
import { createManualSession } from './createManualSession';

function createSessionToday({ time = '12:00', range, ...collections }) {
  return createManualSession(
    { date: TODAY, range },
    buildAppData({ subjects: [buildSubject()], ...collections }),
    { date: TODAY, minuteOfDay: toMinuteOfDay(time) },
  );
}

it('starts at the first free time of the day', () => {
  const availabilitySlots = buildWeekdaySlots({ startTime: '17:30' });

  expect(createSessionToday({ availabilitySlots }).startTime).toBe('17:30');
});

it('starts a break after the last session of the day', () => {
  const sessions = [buildSession({ startTime: '17:00', minutes: 45 })];

  expect(createSessionToday({ sessions }).startTime).toBe('17:55');
});

it('does not start before the current time', () => {
  const availabilitySlots = buildWeekdaySlots({ startTime: '08:00' });

  expect(createSessionToday({ availabilitySlots }).startTime).toBe('12:00');
});

it('takes earlier open time when the last session ends at midnight', () => {
  const sessions = [buildSession({ startTime: '23:00', minutes: 60 })];

  expect(createSessionToday({ sessions }).startTime).toBe('16:00');
});

it('avoids an exam', () => {
  const exams = [buildExam({ date: TODAY, startTime: '15:30', durationMin: 90 })];

  expect(createSessionToday({ exams }).startTime).toBe('17:10');
});

it('avoids busy time', () => {
  const availabilityExceptions = [buildException(TODAY, { startTime: '15:00', endTime: '20:00' })];

  expect(createSessionToday({ availabilityExceptions }).startTime).toBe('20:00');
});

it('stays on a day that has no open time', () => {
  const availabilityExceptions = [buildException(TODAY, { startTime: '00:00', endTime: '24:00' })];

  expect(createSessionToday({ availabilityExceptions })).toMatchObject({
    date: TODAY,
    startTime: '16:00',
  });
});

it('at 23:40 starts at 23:40 and ends at midnight', () => {
  expect(createSessionToday({ time: '23:40' })).toMatchObject({
    date: TODAY,
    startTime: '23:40',
    minutes: 20,
  });
});

it('moves to the next day once the shortest session would pass midnight', () => {
  expect(createSessionToday({ time: '23:46' })).toMatchObject({
    date: '2027-04-14',
    startTime: '16:00',
  });
});

it('fits the given range', () => {
  const range = toRange({ startTime: '18:30', endTime: '19:00' });

  expect(createSessionToday({ range })).toMatchObject({ startTime: '18:30', minutes: 30 });
});

it('takes the subject whose exam is next, with its session length', () => {
  const subjects = [buildSubject(), buildSubject({ name: 'Art', sessionMinutes: 90 })];

  const session = createSessionToday({ subjects, exams: [buildExam({ subjectId: 'art' })] });

  expect(session).toMatchObject({ subjectId: 'art', minutes: 90 });
});
