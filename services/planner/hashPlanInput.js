import hashString from '@emotion/hash';

import { memoizeLast } from '../../utils/memoizeLast';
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

function serializeCollections(subjects, exams, slots, exceptions, overrides) {
  return [
    serializeUnordered(subjects, (subject) => [
      subject.id,
      subject.priority,
      subject.sortIndex,
      subject.sessionMinutes,
      subject.windowStart,
      subject.windowEnd,
      ...listIfSet(subject.targetMinutes),
    ]),
    serializeUnordered(exams, (exam) => [exam.subjectId, exam.date, getExamRange(exam)]),
    toWeek(slots),
    serializeUnordered(exceptions, ({ date, startTime, endTime }) =>
      startTime ? [date, startTime, endTime] : date,
    ),
    serializeUnordered(overrides, (override) => [
      override.startDate,
      override.endDate,
      override.maxDailyMin,
      toWeek(override.slots),
    ]),
  ];
}

// The Plan tab compares the hash after every change, and most changes affect none of its values.
const getSerializedCollections = memoizeLast(serializeCollections);

const getHash = memoizeLast((collections, { planStart, maxDailyMin, breakMin, seasonStart }) =>
  hashString(
    JSON.stringify([planStart, maxDailyMin, breakMin, ...collections, ...listIfSet(seasonStart)]),
  ),
);

/** Hashes the stored values that affect planning. Names, colours and record order do not. */
export function hashPlanInput(input) {
  const collections = getSerializedCollections(
    input.subjects,
    input.exams,
    input.availabilitySlots,
    input.availabilityExceptions,
    input.availabilityOverrides,
  );
  return getHash(collections, input.planSettings);
}

/** Returns true when a plan was generated from the values in `input`. */
export function isPlanUpToDate(input) {
  return input.planSettings.inputHash === hashPlanInput(input);
}

/** Returns true when a plan was generated from other values than those in `input`. */
export function isPlanOutOfDate(input) {
  return input.planSettings.inputHash !== null && !isPlanUpToDate(input);
}
