import { sumMinutes } from '../../../utils/records';
import { getRangeMinutes } from '../../../utils/timeRanges';
import { createPlanContext } from '../generatePlan';
import { canStudyOnDay } from '../planSubjects';
import { SESSION_LENGTHS } from './planFixes';

const MIN_UNUSED_MINUTES = 60;

/** Returns the longest of SESSION_LENGTHS for each slot of `day` that no subject's session fits. */
function listUnusedLengths(day, subjects) {
  const daySubjects = subjects.filter((subject) => canStudyOnDay(subject, day.dayIndex));
  if (daySubjects.length === 0) return [];
  return day.slotRanges
    .map(getRangeMinutes)
    .filter((minutes) => daySubjects.every((subject) => subject.sessionMinutes > minutes))
    .flatMap((minutes) => SESSION_LENGTHS.find((length) => length <= minutes) ?? []);
}

/**
 * Resolves to a 'sessionLength' fix that puts slots too short for any session to use, with the minutes
 * that the plan would `gain`, or null. `input` has a `strategy`.
 */
export async function findUnusedSlotFix(input, previewFix) {
  const { strategy } = input;
  const { days, subjects } = createPlanContext(input);
  const lengths = days.flatMap((day) => listUnusedLengths(day, subjects));
  if (lengths.length === 0) return null;

  const sumNewMinutes = async (fix) => sumMinutes((await previewFix(fix)).newSessions);
  const plannedMinutes = await sumNewMinutes({ code: 'regenerate', strategy });
  let bestFix = null;
  for (const sessionMinutes of new Set(lengths)) {
    const fix = { code: 'sessionLength', strategy, sessionMinutes, subjectId: null };
    const gain = (await sumNewMinutes(fix)) - plannedMinutes;
    if (gain >= MIN_UNUSED_MINUTES && gain > (bestFix?.gain ?? 0)) bestFix = { ...fix, gain };
  }
  return bestFix;
}
