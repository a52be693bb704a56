import { countDaysBetween } from '../../utils/dates';

/** Returns "Biology Paper 1 in 9 days", "… tomorrow" or "… today". */
export function describeExamCountdown(exam, today, t) {
  const count = countDaysBetween(today, exam.date);
  return t('common.examCountdown', { title: exam.title, count });
}
