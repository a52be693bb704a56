import { findNextExam } from '../exams/examSchedule';

/** Returns "2 exams · next 27 Apr", "No exam – not planned" or "Exams finished". */
export function describeSubjectExams(subjectExams, { wallClock, t, formatter }) {
  if (subjectExams.length === 0) return t('subjects.status.noExam');

  const nextExam = findNextExam(subjectExams, wallClock);
  if (!nextExam) return t('subjects.status.finished');

  return formatter.formatDetails([
    t('common.examCount', { count: subjectExams.length }),
    t('subjects.status.nextDate', { date: formatter.formatDayAndMonth(nextExam.date) }),
  ]);
}
