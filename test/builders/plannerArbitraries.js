import fc from 'fast-check';

import {
  BREAK_MINUTES_RANGE,
  DAILY_MINUTES_RANGE,
  SESSION_MINUTES_RANGE,
} from '../../services/limits';
import { PRIORITIES } from '../../services/subjects/subjectOrder';
import { WEEKDAYS, listDates } from '../../utils/dates';
import { MINUTES_PER_DAY, toInstant, toTimeString } from '../../utils/times';

// Each contains one of the two daylight-saving changes of the tests' time zone.
const DATE_RANGES = [listDates('2027-03-20', '2027-04-05'), listDates('2027-10-23', '2027-11-08')];

const timeArbitrary = fc.nat(MINUTES_PER_DAY - 1).map(toTimeString);

const timesArbitrary = fc
  .uniqueArray(
    fc.oneof({ arbitrary: timeArbitrary, weight: 4 }, fc.constantFrom('00:00', '24:00')),
    { minLength: 2, maxLength: 2 },
  )
  .map((times) => {
    const [startTime, endTime] = [...times].sort();
    return { startTime, endTime };
  });

// Unsorted, and free to touch or overlap.
const slotsArbitrary = fc.array(
  fc
    .tuple(fc.constantFrom(...WEEKDAYS), timesArbitrary)
    .map(([weekday, times]) => ({ weekday, ...times })),
  { minLength: 4, maxLength: 14 },
);

function createRecordsArbitrary(fields, constraints) {
  return fc
    .array(fc.record(fields), constraints)
    .map((records) => records.map((record, index) => ({ id: `id-${index}`, ...record })));
}

function createInputArbitrary([dates, subjectCount]) {
  const date = fc.constantFrom(...dates);
  const earlyDate = fc.constantFrom(...dates.slice(0, 9));
  const lateDate = fc.constantFrom(...dates.slice(9));
  const earlyInstant = earlyDate.map((day) => `${day}T12:00:00.000Z`);
  const subjectId = fc.nat(subjectCount - 1).map((index) => `id-${index}`);

  return fc.record({
    now: fc.tuple(earlyDate, timeArbitrary).map(([day, time]) => toInstant(day, time)),
    subjects: createRecordsArbitrary(
      {
        priority: fc.constantFrom(...PRIORITIES),
        sessionMinutes: fc.integer(SESSION_MINUTES_RANGE),
        windowStart: fc.option(earlyDate, { freq: 2 }),
        windowEnd: fc.option(lateDate, { freq: 2 }),
        targetMinutes: fc.option(fc.integer({ min: 60, max: 1800 }), { freq: 2 }),
        createdAt: earlyInstant,
      },
      { minLength: subjectCount, maxLength: subjectCount },
    ).map((subjects) => subjects.map((subject, sortIndex) => ({ ...subject, sortIndex }))),
    exams: createRecordsArbitrary(
      {
        subjectId,
        date,
        startTime: fc.option(timeArbitrary),
        durationMin: fc.option(fc.integer({ min: 1, max: 300 })),
      },
      { minLength: 3 },
    ),
    sessions: createRecordsArbitrary({
      subjectId,
      date,
      startTime: timeArbitrary,
      minutes: fc.integer(SESSION_MINUTES_RANGE),
      status: fc.constantFrom('planned', 'done', 'skipped'),
      locked: fc.boolean(),
    }),
    logs: createRecordsArbitrary({
      subjectId,
      sessionId: fc.option(fc.nat(5).map((index) => `id-${index}`)),
      startedAt: earlyInstant,
      minutes: fc.integer({ min: 1, max: 300 }),
    }),
    availabilitySlots: slotsArbitrary,
    availabilityExceptions: fc.array(
      fc
        .tuple(date, fc.option(timesArbitrary, { freq: 2 }))
        .map(([day, times]) => ({ date: day, ...times })),
      { maxLength: 4 },
    ),
    availabilityOverrides: createRecordsArbitrary(
      {
        startDate: earlyDate,
        endDate: lateDate,
        slots: slotsArbitrary,
        maxDailyMin: fc.integer(DAILY_MINUTES_RANGE),
      },
      { maxLength: 2 },
    ),
    planSettings: fc.record({
      planStart: earlyDate,
      seasonStart: fc.option(earlyDate),
      maxDailyMin: fc.integer(DAILY_MINUTES_RANGE),
      breakMin: fc.integer(BREAK_MINUTES_RANGE),
    }),
  });
}

/** Inputs of `generatePlan`, without a strategy, that span a daylight-saving change. */
export const planInputArbitrary = fc
  .tuple(fc.constantFrom(...DATE_RANGES), fc.integer({ min: 1, max: 5 }))
  .chain(createInputArbitrary);
