import { countDaysBetween } from '../../utils/dates';

/** Returns "09:00–10:45", "09:00" for an exam with no duration, or null with no start time. */
export function describeExamTime({ startTime, durationMin }, formatter) {
  if (!startTime) return null;
  return durationMin
    ? formatter.formatTimeRange(startTime, durationMin)
    : formatter.formatTime(startTime);
}

/** Returns false when the subject must be named beside the title, as for "Listening". */
export function doesTitleNameSubject(exam, subject) {
  return exam.title.toLowerCase().includes(subject.name.toLowerCase());
}

/** Returns "Biology Paper 1 in 9 days", "… tomorrow" or "… today". */
export function describeExamCountdown(exam, today, t) {
  const count = countDaysBetween(today, exam.date);
  return t('common.examCountdown', { title: exam.title, count });
}
