import fc from 'fast-check';

import { planInputArbitrary } from '../../test/builders/plannerArbitraries';
import { containsDate } from '../../utils/dateRanges';
import { getWeekday, toDateString } from '../../utils/dates';
import { findById, sumMinutes } from '../../utils/records';
import { MS_PER_MINUTE, addMinutesToTime, toInstant } from '../../utils/times';
import { getSubjectExams } from '../exams/examSchedule';
import { STRATEGIES, generatePlan } from './generatePlan';

const RUN_OPTIONS = { seed: 20270413, numRuns: 200 };

function getAvailability(input, date) {
  const defaultAvailability = { ...input.planSettings, slots: input.availabilitySlots };
  return (
    input.availabilityOverrides.find((override) => containsDate(override, date)) ??
    defaultAvailability
  );
}

/** Returns wall-clock minutes between two `{ date, startTime, minutes }`; negative on overlap. */
function getGapMinutes(first, second) {
  const getStart = ({ date, startTime }) => Date.parse(`${date}T${startTime}Z`) / MS_PER_MINUTE;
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
    assertEveryNewSession(({ date, startTime, minutes }, input) => {
      const slots = getAvailability(input, date).slots.filter(
        (slot) => slot.weekday === getWeekday(date),
      );
      const times = Array.from({ length: minutes }, (_, index) =>
        addMinutesToTime(startTime, index),
      );
      return times.every((time) =>
        slots.some((slot) => slot.startTime <= time && time < slot.endTime),
      );
    });
  });

  it('skips exception dates', () => {
    assertEveryNewSession((session, { availabilityExceptions }) =>
      availabilityExceptions.every(({ date }) => date !== session.date),
    );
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
      const daySessions = sessions.filter((session) => session.date === date);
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

  it('stays 30 minutes clear of every timed exam', () => {
    assertEveryNewSession((session, { exams }) =>
      exams
        .filter((exam) => exam.startTime)
        .every(
          (exam) => getGapMinutes(session, { ...exam, minutes: exam.durationMin ?? 60 }) >= 30,
        ),
    );
  });

  it('replaces exactly the unlocked, planned sessions that have not started', () => {
    assertEveryPlan(({ retainedSessions }, { sessions, now }) => {
      const expectedSessions = sessions.filter(
        ({ locked, status, date, startTime }) =>
          locked || status !== 'planned' || toInstant(date, startTime) < now,
      );
      expect(retainedSessions).toEqual(expectedSessions);
    });
  });

  it('plans or reports every subject that has an exam ahead', () => {
    assertEveryPlan(({ retainedSessions, newSessions, unplannedSubjects }, { exams, now }) => {
      const records = [...retainedSessions, ...newSessions, ...unplannedSubjects];
      const futureExams = exams.filter((exam) => exam.date > toDateString(now));
      expect(records.map((record) => record.subjectId)).toEqual(
        expect.arrayContaining(futureExams.map((exam) => exam.subjectId)),
      );
    });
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
      expect(generatePlan({ ...input, strategy, sessions })).toEqual(plan);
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
