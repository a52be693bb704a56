import { findById } from '../../utils/records';
import { describeRange } from '../availability/availabilityText';
import { getExamName } from '../exams/examText';

/** Returns one message for each of the `conflicts` that `findSessionConflicts` found on `date`. */
export function describeSessionConflicts(conflicts, { date, subjects, t, formatter }) {
  const { formatDate, formatDuration, formatTime, formatTimeRange } = formatter;
  const messages = [
    ...conflicts.exams.map((exam) =>
      t('sessionEditor.overlapsExam', {
        title: getExamName(exam, findById(subjects, exam.subjectId)),
        time: formatTime(exam.startTime),
      }),
    ),
    ...conflicts.sessions.map(({ subjectId, startTime, minutes }) =>
      t('sessionEditor.overlapsSession', {
        name: findById(subjects, subjectId).name,
        timeRange: formatTimeRange(startTime, minutes),
      }),
    ),
    ...conflicts.busyRanges.map((range) =>
      t('sessionEditor.overlapsBusyTime', { timeRange: describeRange(range, formatter) }),
    ),
  ];
  if (conflicts.isDayOff) messages.push(t('sessionEditor.dayOff', { date: formatDate(date) }));
  if (conflicts.isMovedToPast) messages.push(t('sessionEditor.past'));
  if (conflicts.exceededLimit) {
    const { dayMinutes, maxDailyMin } = conflicts.exceededLimit;
    messages.push(
      t('sessionEditor.exceedsLimit', {
        total: formatDuration(dayMinutes),
        max: formatDuration(maxDailyMin),
      }),
    );
  }
  return messages;
}
