import { toMinuteOfDay } from '../../utils/times';

/** Returns "in 1 h 30 min" or "Under way" for one of today's exams; null when it has no time. */
export function describeTimeToExam({ startTime }, wallClock, { t, formatter }) {
  if (!startTime) return null;
  const minutes = toMinuteOfDay(startTime) - wallClock.minuteOfDay;
  if (minutes <= 0) return t('plan.examToday.started');
  return t('plan.examToday.startsIn', { duration: formatter.formatDuration(minutes) });
}

/** Returns the encouragement before an exam. It names what was studied, never what was not. */
export function describePreparation(
  { studiedMinutes, topicCount, studiedCount },
  { t, formatter },
) {
  if (studiedMinutes === 0) return t('plan.examToday.goodLuck');
  const values = { duration: formatter.formatDuration(studiedMinutes), count: studiedCount };
  if (studiedCount === 0) return t('plan.examToday.studied', values);
  return t(`plan.examToday.${studiedCount === topicCount ? 'coveredAll' : 'covered'}`, values);
}
