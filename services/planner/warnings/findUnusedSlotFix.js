import { sumMinutes } from '../../../utils/records';
import { getRangeMinutes } from '../../../utils/timeRanges';
import { createPlanContext, generatePlan } from '../generatePlan';
import { canStudyOnDay } from '../planSubjects';
import { SESSION_LENGTHS, applyFix } from './planFixes';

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
 * Returns a 'sessionLength' fix that puts slots too short for any session to use, with the minutes
 * that the plan would `gain`, or null. `input` has a `strategy`.
 */
export function findUnusedSlotFix(input) {
  const { days, subjects } = createPlanContext(input);
  const lengths = days.flatMap((day) => listUnusedLengths(day, subjects));
  if (lengths.length === 0) return null;

  const sumNewMinutes = (planInput) => sumMinutes(generatePlan(planInput).newSessions);
  const plannedMinutes = sumNewMinutes(input);
  const [bestFix] = [...new Set(lengths)]
    .map((sessionMinutes) => {
      const fix = {
        code: 'sessionLength',
        strategy: input.strategy,
        sessionMinutes,
        subjectId: null,
      };
      return { ...fix, gain: sumNewMinutes(applyFix(input, fix)) - plannedMinutes };
    })
    .sort((first, second) => second.gain - first.gain);
  return bestFix.gain >= MIN_UNUSED_MINUTES ? bestFix : null;
}
