import hashString from '@emotion/hash';

import { toWeek } from '../availability/week';
import { getExamRange } from '../exams/examSchedule';

function serializeUnordered(records, getFields) {
  return records.map((record) => JSON.stringify(getFields(record))).sort();
}

// A hash is stored with each plan. Fields added since format version 1 enter it only when they are
// set, so that a version 1 plan keeps its hash.
function listIfSet(value) {
  return value ? [value] : [];
}

/** Hashes the stored values that affect planning. Names, colours and record order do not. */
export function hashPlanInput(input) {
  const { planStart, maxDailyMin, breakMin, seasonStart } = input.planSettings;
  const subjects = serializeUnordered(input.subjects, (subject) => [
    subject.id,
    subject.priority,
    subject.sortIndex,
    subject.sessionMinutes,
    subject.windowStart,
    subject.windowEnd,
    ...listIfSet(subject.targetMinutes),
  ]);
  const exams = serializeUnordered(input.exams, (exam) => [
    exam.subjectId,
    exam.date,
    getExamRange(exam),
  ]);
  const week = toWeek(input.availabilitySlots);
  const exceptions = serializeUnordered(
    input.availabilityExceptions,
    ({ date, startTime, endTime }) => (startTime ? [date, startTime, endTime] : date),
  );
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
      ...listIfSet(seasonStart),
    ]),
  );
}

/** Returns true when a plan was generated from the values in `input`. */
export function isPlanUpToDate(input) {
  return input.planSettings.inputHash === hashPlanInput(input);
}

/** Returns true when a plan was generated from other values than those in `input`. */
export function isPlanOutOfDate(input) {
  return input.planSettings.inputHash !== null && !isPlanUpToDate(input);
}
