import hashString from '@emotion/hash';

import { toWeek } from '../availability/week';
import { getExamRange } from '../exams/examSchedule';

function serializeUnordered(records, getFields) {
  return records.map((record) => JSON.stringify(getFields(record))).sort();
}

/** Hashes the stored values that affect planning. Names, colours and record order do not. */
export function hashPlanInput(input) {
  const { planStart, maxDailyMin, breakMin } = input.planSettings;
  const subjects = serializeUnordered(input.subjects, (subject) => [
    subject.id,
    subject.priority,
    subject.sortIndex,
    subject.sessionMinutes,
    subject.windowStart,
    subject.windowEnd,
  ]);
  const exams = serializeUnordered(input.exams, (exam) => [
    exam.subjectId,
    exam.date,
    getExamRange(exam),
  ]);
  const week = toWeek(input.availabilitySlots);
  const exceptions = serializeUnordered(input.availabilityExceptions, ({ date }) => date);
  const overrides = serializeUnordered(input.availabilityOverrides, (override) => [
    override.startDate,
    override.endDate,
    override.maxDailyMin,
    toWeek(override.slots),
  ]);

  return hashString(
    JSON.stringify([
      planStart,
      maxDailyMin,
      breakMin,
      subjects,
      exams,
      week,
      exceptions,
      overrides,
    ]),
  );
}
