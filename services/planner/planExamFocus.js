import { sumMinutes } from '../../utils/records';
import { canStudyOnDay } from './planSubjects';

/** `dayIndex` must be before the last exam of `subject`. */
function countDaysToNextExam(subject, dayIndex) {
  return subject.examDayIndices.find((examDayIndex) => examDayIndex > dayIndex) - dayIndex;
}

function selectHigherScore(best, entry) {
  // Cross-multiplied, so that equal scores are equal integers.
  const scoreDifference =
    entry.subject.weight * best.urgencyDivisor - best.subject.weight * entry.urgencyDivisor;
  if (scoreDifference !== 0) return scoreDifference > 0 ? entry : best;
  return entry.plannedMinutes < best.plannedMinutes ? entry : best;
}

/**
 * Fills `days` in order and returns the allocations. Each goes to the highest weight × urgency,
 * where urgency is 1 / (days to the next exam + 1). A tie goes to fewer planned minutes, then to
 * the lower `sortIndex`.
 */
export function planExamFocus({ days, subjects, breakMin }) {
  const entries = subjects.map((subject) => ({
    subject,
    plannedMinutes: sumMinutes(subject.creditedSessions),
    urgencyDivisor: 1,
  }));
  const allocations = [];
  // A break carries into the next range, and past midnight.
  let breakEndMinute = 0;

  function fillDay({ date, freeRanges, remainingMinutes }, dayEntries) {
    let allocatedMinutes = 0;
    let rangeIndex = 0;
    while (rangeIndex < freeRanges.length) {
      const range = freeRanges[rangeIndex];
      const startMinute = Math.max(range.startMinute, breakEndMinute);
      const maxMinutes = Math.min(
        range.endMinute - startMinute,
        remainingMinutes - allocatedMinutes,
      );
      const candidates = dayEntries.filter(({ subject }) => subject.sessionMinutes <= maxMinutes);
      if (candidates.length === 0) {
        rangeIndex += 1;
        continue;
      }

      const entry = candidates.reduce(selectHigherScore);
      const { subject } = entry;
      allocations.push({ subject, date, startMinute });
      entry.plannedMinutes += subject.sessionMinutes;
      allocatedMinutes += subject.sessionMinutes;
      breakEndMinute = startMinute + subject.sessionMinutes + breakMin;
    }
  }

  for (const day of days) {
    const dayEntries = entries.filter(({ subject }) => canStudyOnDay(subject, day.dayIndex));
    for (const entry of dayEntries) {
      entry.urgencyDivisor = countDaysToNextExam(entry.subject, day.dayIndex) + 1;
    }
    fillDay(day, dayEntries);
  }
  return allocations;
}
