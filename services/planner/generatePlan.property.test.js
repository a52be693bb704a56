import fc from 'fast-check';

import { planInputArbitrary } from '../../test/builders/plannerArbitraries';
import { getWeekday, toDateString } from '../../utils/dates';
import { findById, sumMinutes } from '../../utils/records';
import { MS_PER_MINUTE, addMinutesToTime, toInstant, toWallClock } from '../../utils/times';
import { getDayAvailability } from '../availability/dayAvailability';
import { getSubjectExams } from '../exams/examSchedule';
import { hasSessionEnded } from '../sessions/sessionStatus';
import { STRATEGIES, generatePlan } from './generatePlan';
import { previewPlan } from './warnings/planWarnings';

const RUN_OPTIONS = { seed: 20270413, numRuns: 200 };

const EXAM_MARGINS = { examFocus: [30, 30], balanced: [180, 90] };

function getAvailability(input, date) {
  const { override, maxDailyMin } = getDayAvailability(input, date);
  return { slots: override?.slots ?? input.availabilitySlots, maxDailyMin };
}

/** Returns the wall-clock minutes from 1970 to the start of a session or exam. */
function getStart({ date, startTime }) {
  return Date.parse(`${date}T${startTime}Z`) / MS_PER_MINUTE;
}

function listTimes({ startTime, minutes }) {
  return Array.from({ length: minutes }, (_, index) => addMinutesToTime(startTime, index));
}

function containsTime({ startTime, endTime }, time) {
  return startTime <= time && time < endTime;
}

/** Returns wall-clock minutes between two `{ date, startTime, minutes }`; negative on overlap. */
function getGapMinutes(first, second) {
  const offset = getStart(second) - getStart(first);
  return Math.max(offset - first.minutes, -offset - second.minutes);
}

describe.each(STRATEGIES)('any %s plan', (strategy) => {
  function assertEveryPlan(assertPlan) {
    const property = fc.property(planInputArbitrary, (input) => {
      assertPlan(generatePlan({ ...input, strategy }), input);
    });
    fc.assert(property, RUN_OPTIONS);
  }

  function assertEveryNewSession(isValid) {
    assertEveryPlan(({ retainedSessions, newSessions }, input) => {
      const sessions = [...retainedSessions, ...newSessions];
      expect(newSessions.filter((session) => !isValid(session, input, sessions))).toEqual([]);
    });
  }

  it('uses only available minutes', () => {
    assertEveryNewSession((session, input) => {
      const weekday = getWeekday(session.date);
      const slots = getAvailability(input, session.date).slots.filter(
        (slot) => slot.weekday === weekday,
      );
      return listTimes(session).every((time) => slots.some((slot) => containsTime(slot, time)));
    });
  });

  it('skips days off and busy time', () => {
    const blocksSession = (exception, session) =>
      exception.date === session.date &&
      (!exception.startTime || listTimes(session).some((time) => containsTime(exception, time)));

    assertEveryNewSession((session, { availabilityExceptions }) =>
      availabilityExceptions.every((exception) => !blocksSession(exception, session)),
    );
  });

  it('has no session that crosses midnight', () => {
    assertEveryNewSession((session) => listTimes(session).at(-1) > session.startTime);
  });

  it('starts nothing before now', () => {
    assertEveryNewSession(({ date, startTime }, { now }) => toInstant(date, startTime) >= now);
  });

  it('starts nothing before planStart', () => {
    assertEveryNewSession(({ date }, { planSettings }) => date >= planSettings.planStart);
  });

  it('keeps a subject inside its study window', () => {
    assertEveryNewSession(({ subjectId, date }, { subjects }) => {
      const { windowStart, windowEnd } = findById(subjects, subjectId);
      return date >= (windowStart ?? date) && date <= (windowEnd ?? date);
    });
  });

  it('plans a subject only before its last exam', () => {
    assertEveryNewSession(({ subjectId, date }, { exams }) =>
      getSubjectExams(exams, subjectId).some((exam) => exam.date > date),
    );
  });

  it('skips a subject on its own exam days', () => {
    assertEveryNewSession(({ subjectId, date }, { exams }) =>
      getSubjectExams(exams, subjectId).every((exam) => exam.date !== date),
    );
  });

  it('gives a session the length of its subject', () => {
    assertEveryNewSession(
      ({ subjectId, minutes }, { subjects }) =>
        minutes === findById(subjects, subjectId).sessionMinutes,
    );
  });

  it('stays within the daily maximum', () => {
    assertEveryNewSession(({ date }, input, sessions) => {
      const daySessions = sessions
        .filter((session) => session.date === date)
        .filter(
          (session) =>
            session.status === 'done' || !hasSessionEnded(session, toWallClock(input.now)),
        );
      return sumMinutes(daySessions) <= getAvailability(input, date).maxDailyMin;
    });
  });

  it('separates sessions by breakMin', () => {
    assertEveryNewSession((session, { planSettings }, sessions) =>
      sessions.every(
        (other) => other === session || getGapMinutes(session, other) >= planSettings.breakMin,
      ),
    );
  });

  it('stays clear of every timed exam by the margins of its style', () => {
    const [minutesBefore, minutesAfter] = EXAM_MARGINS[strategy];
    const isClear = (session, exam) =>
      getGapMinutes(session, { ...exam, minutes: exam.durationMin ?? 60 }) >=
      (getStart(session) < getStart(exam) ? minutesBefore : minutesAfter);

    assertEveryNewSession((session, { exams }) =>
      exams.every((exam) => !exam.startTime || isClear(session, exam)),
    );
  });

  it('starts nothing on an exam day before 05:00, or before 16:00 for an untimed exam', () => {
    assertEveryNewSession(({ date, startTime }, { exams }) =>
      exams.every(
        (exam) => exam.date !== date || startTime >= (exam.startTime ? '05:00' : '16:00'),
      ),
    );
  });

  it('replaces exactly the unlocked, planned sessions that have neither started nor been timed', () => {
    assertEveryPlan(({ retainedSessions }, { sessions, logs, now }) => {
      const expectedSessions = sessions.filter(
        ({ id, subjectId, locked, status, date, startTime }) =>
          locked ||
          status !== 'planned' ||
          toInstant(date, startTime) < now ||
          logs.some((log) => log.sessionId === id && log.subjectId === subjectId),
      );
      expect(retainedSessions).toEqual(expectedSessions);
    });
  });

  it('has a session before every future exam, or a warning for it', () => {
    const property = fc.property(planInputArbitrary, (input) => {
      const { retainedSessions, newSessions, warnings } = previewPlan({ ...input, strategy });
      const hasSession = (exam) =>
        [...retainedSessions, ...newSessions].some(
          ({ subjectId, date }) => subjectId === exam.subjectId && date <= exam.date,
        );
      const unplannedExams = input.exams.filter(
        (exam) => exam.date > toDateString(input.now) && !hasSession(exam),
      );
      expect(warnings.flatMap((warning) => warning.exams)).toEqual(
        expect.arrayContaining(unplannedExams),
      );
    });
    fc.assert(property, RUN_OPTIONS);
  });

  it('does not depend on the order of records', () => {
    assertEveryPlan(({ newSessions }, input) => {
      const reversedInput = { ...input, strategy };
      for (const name of ['subjects', 'exams', 'sessions', 'availabilitySlots']) {
        reversedInput[name] = [...input[name]].reverse();
      }
      expect(generatePlan(reversedInput).newSessions).toEqual(newSessions);
    });
  });

  it('is unchanged by regenerating at once', () => {
    assertEveryPlan((plan, input) => {
      const sessions = [...plan.retainedSessions, ...plan.newSessions];
      expect(generatePlan({ ...input, sessions, strategy })).toEqual(plan);
    });
  });

  it('leaves its input unchanged', () => {
    const property = fc.property(planInputArbitrary, (input) => {
      const initialJson = JSON.stringify(input);
      generatePlan({ ...input, strategy });
      expect(JSON.stringify(input)).toBe(initialJson);
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
