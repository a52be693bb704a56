import { sumBy } from '../../../utils/collections';
import { memoize } from '../../../utils/memoize';
import { sumMinutes } from '../../../utils/records';
import { canStudyOnDay } from '../planSubjects';

// Catching up and a target that cannot be met both leave a subject more than this.
const MIN_SHARE_RATIO = 1 / 3;

/**
 * Returns a 'lowShare' warning, or null. It holds when targets take most of the time planned on the
 * study days of `subject`, which has none, and leave it a session or more below MIN_SHARE_RATIO of
 * its share by weight. `subjects` come from `listPlanSubjects`.
 */
export function findLowShareWarning(subject, subjects, { getDayIndex }) {
  // With no minutes at all, it has a 'noSession' warning.
  if (subject.targetMinutes !== null || subject.creditedMinutes === 0) return null;

  const getPlannedMinutes = memoize(({ creditedSessions }) =>
    sumMinutes(
      creditedSessions.filter(
        ({ status, date }) => status === 'planned' && canStudyOnDay(subject, getDayIndex(date)),
      ),
    ),
  );
  const targetSubjects = subjects.filter(({ targetMinutes }) => targetMinutes !== null);
  const targetTotal = sumBy(targetSubjects, getPlannedMinutes);
  if (targetTotal === 0) return null;

  const totalMinutes = sumBy(subjects, getPlannedMinutes);
  const otherSubjects = subjects.filter(
    (other) => other !== subject && getPlannedMinutes(other) > 0,
  );
  const totalWeight = sumBy([subject, ...otherSubjects], ({ weight }) => weight);
  const minMinutes = (MIN_SHARE_RATIO * totalMinutes * subject.weight) / totalWeight;
  const isLow = subject.creditedMinutes + subject.sessionMinutes <= minMinutes;
  return isLow && targetTotal > totalMinutes / 2
    ? { code: 'lowShare', subjectId: subject.id }
    : null;
}
