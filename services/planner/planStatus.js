import { toWallClock } from '../../utils/times';
import { isExamUpcoming } from '../exams/examSchedule';

/** Returns true while there is a session, or a subject that the last plan was generated for. */
export function hasPlan({ sessions, subjects, planSettings: { generatedAt } }) {
  if (sessions.length > 0) return true;
  return generatedAt !== null && subjects.some((subject) => subject.createdAt <= generatedAt);
}

/** Returns true when the weekly grid, or an override that has not ended, has a slot. */
export function hasAvailability({ availabilitySlots, availabilityOverrides }, today) {
  return (
    availabilitySlots.length > 0 ||
    availabilityOverrides.some(({ endDate, slots }) => endDate >= today && slots.length > 0)
  );
}

/**
 * Returns why no plan can be generated from `input`, or null when one can:
 * 'noExamsOrAvailability', 'noExams', 'allExamsPast' or 'noAvailability'.
 */
export function findBlockerCode(input) {
  const wallClock = toWallClock(input.now);
  const isAvailable = hasAvailability(input, wallClock.date);
  const hasUpcomingExam = input.exams.some((exam) => isExamUpcoming(exam, wallClock));

  if (!isAvailable) return hasUpcomingExam ? 'noAvailability' : 'noExamsOrAvailability';
  if (hasUpcomingExam) return null;
  return input.exams.length > 0 ? 'allExamsPast' : 'noExams';
}
